import { fireEvent } from 'expo-router/testing-library';

import type { QueueItem, QueuePage } from '@/api/generated';

import { api, buildPage } from '../support/api';
import { buildLease } from '../support/leases';
import { fillField, pressControl, renderApp, screen } from '../support/render-app';
import { STAFF } from '../support/users';

function buildEnquiryPage(enquirySubject: string, nextPage: number | null = null): QueuePage {
  const item: QueueItem = {
    id: enquirySubject,
    kind: 'enquiry',
    waitingSince: '2027-01-10T08:00:00Z',
    fullName: 'Layla Haddad',
    unitCode: 'B-1204',
    date: null,
    documentType: null,
    moveStatus: null,
    enquirySubject,
  };
  return { ...buildPage([item], nextPage), kindCounts: [{ kind: 'enquiry', count: 1 }] };
}

beforeEach(() => {
  api.onGet('/staff/communities').reply(200, [
    { id: 'creek', name: 'Creek Residences' },
    { id: 'ghaf', name: 'Ghaf Gardens' },
  ]);
});

test('the end of the queue loads its next page', async () => {
  api
    .onGet('/staff/queue')
    .reply(({ params }) => [
      200,
      params.page === 1 ? buildEnquiryPage('Parking', 2) : buildEnquiryPage('Pets'),
    ]);
  await renderApp('/staff/queue', { user: STAFF });

  fireEvent(await screen.findByText('Parking'), 'endReached');

  expect(await screen.findByText('Pets')).toBeOnTheScreen();
});

test('choosing a community shows its queue', async () => {
  api
    .onGet('/staff/queue')
    .reply(({ params }) => [
      200,
      buildEnquiryPage(params.communityId === 'ghaf' ? 'Pets' : 'Parking'),
    ]);
  await renderApp('/staff/queue', { user: STAFF });

  await pressControl('Community, All my communities');
  await pressControl('Ghaf Gardens', 'radio');

  expect(await screen.findByText('Pets')).toBeOnTheScreen();
});

test('a tenancy opened from its search shows its tenant before its response arrives', async () => {
  const tenant = { id: 'layla', fullName: 'Layla Haddad', mobile: '+971501234567' };
  api.onGet('/staff/tenancies').reply(200, buildPage([{ ...buildLease(), tenant }]));
  api.onGet(/lease-1/).reply(() => new Promise(() => {}));
  await renderApp('/staff/tenancies', { user: STAFF });
  await fillField('Name, mobile or unit', 'Layla');

  await pressControl(/^Layla Haddad/);

  expect(screen.getByText('+971 50 123 4567')).toBeOnTheScreen();
});

test('an item opened from the queue shows its summary before any response', async () => {
  api.onGet('/staff/queue').reply(200, buildEnquiryPage('Parking'));
  api.onGet(/^\/staff\/enquiries/).reply(() => new Promise(() => undefined));
  await renderApp('/staff/queue', { user: STAFF });

  await pressControl(/^Parking/);

  expect(screen.getByRole('heading', { name: 'Enquiry' })).toBeOnTheScreen();
  expect(screen.getByText('Layla Haddad · B-1204 · 1 day')).toBeOnTheScreen();
});
