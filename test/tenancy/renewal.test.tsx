import { calculateSuggestedRent, describeRentChange } from '@/components/renewals/rent-change';

import { buildLeaseDetail } from './builders';
import { api, getSentBodies } from '../support/api';
import { buildLease } from '../support/leases';
import { pressControl, renderApp, screen, setOffline } from '../support/render-app';

const BACKDATED_TERM = { startDate: '2027-01-08', endDate: '2028-01-07' };

function replyWithOffer(detail = buildLeaseDetail()) {
  api.onGet('/leases/lease-1').reply(200, detail);
  api.onGet('/leases/lease-1/renewal-options').reply(200, {
    annualRent: 124_000_00,
    plans: [1, 2].map((instalments) => ({ instalments, schedule: [] })),
    expiredDocumentTypes: [],
  });
}

test.each([
  [124_000_00, '3.3% more than this year'],
  [114_000_00, '5% less than this year'],
  [120_000_00, 'Same as this year'],
  [120_010_00, 'AED 10 more than this year'],
])('a rent of %i fils after AED 120,000 reads "%s"', (newRent, expected) => {
  expect(describeRentChange(120_000_00, newRent)).toBe(expected);
});

test.each([
  [0, 100_000_01],
  [3, 103_000_00],
])('AED 100,000.01 raised by %i percent is suggested as %i fils', (percentage, expected) => {
  expect(calculateSuggestedRent(100_000_01, percentage)).toBe(expected);
});

test('Renew shows on the first day of the window', async () => {
  api
    .onGet('/leases/lease-1')
    .reply(200, buildLeaseDetail({ renewalWindowStartDate: '2027-01-11' }));

  await renderApp('/leases/lease-1');

  expect(await screen.findByRole('button', { name: 'Renew' })).toBeOnTheScreen();
});

test('an offer before the window shows without Renew', async () => {
  api
    .onGet('/leases/lease-1')
    .reply(200, buildLeaseDetail({ renewalWindowStartDate: '2027-01-12' }));

  await renderApp('/leases/lease-1');

  expect(await screen.findByText(/AED 124,000. You can answer from 12 Jan 2027/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
});

test('acceptance sends the chosen instalments and the rent that was shown', async () => {
  replyWithOffer();
  api.onPost('/leases/lease-1/renewal-offer/accept').reply(200, buildLeaseDetail());
  await renderApp('/leases/lease-1/renew');

  await pressControl('2', 'radio');
  await pressControl('Accept offer');

  expect(getSentBodies('post', '/leases/lease-1/renewal-offer/accept')).toEqual([
    { instalments: 2, expectedAnnualRent: 124_000_00 },
  ]);
});

test('a backdated renewal says that it starts on acceptance', async () => {
  replyWithOffer(buildLeaseDetail({ nextTerm: BACKDATED_TERM }));

  await renderApp('/leases/lease-1/renew');

  expect(await screen.findByText('Your new lease starts as soon as you accept')).toBeOnTheScreen();
});

test('a backdated renewal after a rejection says that it waits for approval', async () => {
  const renewal = buildLease({ id: 'renewal-1', status: 'rejected' });
  replyWithOffer(buildLeaseDetail({ nextTerm: BACKDATED_TERM, renewal }));

  await renderApp('/leases/lease-1/renew');

  expect(await screen.findByText('You can withdraw until we approve it')).toBeOnTheScreen();
});

test('offline, Accept is disabled', async () => {
  replyWithOffer();
  await renderApp('/leases/lease-1/renew');
  await screen.findByRole('button', { name: 'Accept offer' });

  await setOffline();

  expect(screen.getByRole('button', { name: 'Accept offer' })).toBeDisabled();
});
