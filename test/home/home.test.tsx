import type { Home } from '@/api/generated';

import { buildCharge, buildHome, buildLeaseCard } from './builders';
import { buildCharge as buildChargeDetail, SESSION } from '../payments/builders';
import { api } from '../support/api';
import { buildLease, buildMoveRequest } from '../support/leases';
import { pressControl, renderApp, screen, setOffline } from '../support/render-app';

async function renderHome(fields: Partial<Home> = {}) {
  api.onGet('/home').reply(200, buildHome(fields));
  await renderApp('/');
  await screen.findByText(/B-1204 · Creek Residences/);
}

test('Home needs one request besides the account sync', async () => {
  await renderHome();

  expect(api.history.get.map(({ url }) => url).filter((url) => url !== '/me')).toEqual(['/home']);
});

test('an active lease shows its days left', async () => {
  await renderHome();

  expect(screen.getByRole('button', { name: /^Unit B-1204.*89 days left/ })).toBeOnTheScreen();
});

test('an open move-out replaces the renewal stage', async () => {
  const moveRequest = buildMoveRequest({ type: 'out' });

  await renderHome({ leaseCards: [buildLeaseCard({ moveRequest, renewalStage: 'declined' })] });

  expect(screen.getByText('Move-out requested')).toBeOnTheScreen();
});

test('several due charges show their total', async () => {
  const fee = buildCharge({ id: 'charge-2', kind: 'fee', amount: 80_50 });

  await renderHome({ dueCharges: [buildCharge(), fee] });

  expect(screen.getByText('AED 30,080.50')).toBeOnTheScreen();
});

test('rent is not asked for before the deposit', async () => {
  await renderHome({
    leaseCards: [buildLeaseCard({ lease: buildLease({ status: 'approved' }) })],
    dueCharges: [buildCharge({ id: 'deposit', kind: 'deposit', amount: 6_000_00 }), buildCharge()],
  });

  expect(screen.getAllByRole('button', { name: /^Pay( AED.*)?$/ })).toHaveLength(1);
});

test('Pay opens the payment sheet for the only due charge', async () => {
  api.onPost('/charges/charge-1/pay').reply(200, SESSION);
  api.onGet('/charges/charge-1').reply(200, buildChargeDetail({ id: 'charge-1' }));
  await renderHome({ dueCharges: [buildCharge()] });

  await pressControl('Pay');

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test('Dismiss removes a rejected application', async () => {
  const lease = buildLease({ status: 'rejected', rejectReason: 'Too many occupants.' });
  api.onPost('/applications/lease-1/dismiss').reply(204);
  await renderHome({ leaseCards: [buildLeaseCard({ lease })] });
  api.onGet('/home').reply(200, buildHome({ leaseCards: [] }));

  await pressControl('Dismiss');

  expect(await screen.findByText('No home with us yet')).toBeOnTheScreen();
});

test('offline, Pay is disabled', async () => {
  await renderHome({ dueCharges: [buildCharge()] });

  await setOffline();

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('an expiring document shows a warning', async () => {
  await renderHome({
    identityDocuments: [
      { type: 'visa', status: 'accepted', validity: 'expiring', expiryDate: '2027-02-01' },
    ],
  });

  expect(screen.getByText(/Your visa expires in 21 days/)).toBeOnTheScreen();
});
