import { buildLeaseDetail, buildMoveOut, buildSettlement } from './builders';
import { buildHome, buildLeaseCard } from '../home/builders';
import { api, buildPage } from '../support/api';
import { buildLease } from '../support/leases';
import { pressControl, renderApp, screen } from '../support/render-app';

function holdLeaseResponse() {
  api.onGet('/leases/lease-1').reply(() => new Promise(() => {}));
}

test('a lease opened from its list shows its terms before its response arrives', async () => {
  api.onGet('/leases').reply(200, buildPage([buildLease()]));
  holdLeaseResponse();
  await renderApp('/leases');

  await pressControl(/^B-1204, Creek Residences/);

  expect(screen.getByText('AED 6,000.00')).toBeOnTheScreen();
});

test('a lease opened from Home shows its terms before its response arrives', async () => {
  api.onGet('/home').reply(200, buildHome());
  holdLeaseResponse();
  await renderApp('/');

  await pressControl(/^Unit B-1204/);

  expect(screen.getByText('AED 6,000.00')).toBeOnTheScreen();
});

test('Home opens the settlement of a former resident', async () => {
  const lease = buildLease({ status: 'ended' });
  const moveOut = buildMoveOut({ status: 'completed', settlement: buildSettlement() });
  api.onGet('/home').reply(200, buildHome({ leaseCards: [buildLeaseCard({ lease })] }));
  api.onGet('/leases/lease-1').reply(200, buildLeaseDetail({ lease, moveOut }));
  await renderApp('/');

  await pressControl('See your settlement');

  expect(await screen.findByRole('heading', { name: 'Your settlement' })).toBeOnTheScreen();
});
