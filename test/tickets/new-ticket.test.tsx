import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { clearSession } from '@/stores/session-store';

import { buildTicket, LEASE } from './builders';
import { api, buildErrorBody, buildPage, getSentBodies } from '../support/api';
import { fillField, pressControl, renderApp, screen } from '../support/render-app';
import { RESIDENT } from '../support/users';

const DESCRIPTION = 'The kitchen tap is dripping.';

beforeEach(() => {
  clearSession();
  api.onGet('/leases').reply(200, buildPage([LEASE]));
});

async function fillRequest({ photoCount = 0 } = {}) {
  const { adapters } = await renderApp('/requests/new');
  await pressControl('Plumbing', 'radio');
  await fillField('Describe the problem', DESCRIPTION);
  if (photoCount === 0) return;
  const photo = { uri: 'file:///tap.jpg', name: 'tap.jpg', mimeType: 'image/jpeg' };
  adapters.filePicker.pickPhotos.mockResolvedValue(Array(photoCount).fill(photo));
  await pressControl('Add photos');
  await pressControl('Choose photos');
}

async function expireSession() {
  await act(async () => clearSession());
  screen.unmount();
}

function getSentKeys() {
  const requests = api.history.post.filter((request) => request.url === '/tickets');
  return requests.map((request) => request.headers?.['Idempotency-Key']);
}

test('a description under 10 characters is refused at its field', async () => {
  await fillRequest();
  await fillField('Describe the problem', 'Dripping');

  await pressControl('Send request');

  expect(await screen.findByText('Write at least 10 characters.')).toBeOnTheScreen();
});

test('a failed photo retries alone', async () => {
  api.onPost('/media').replyOnce(201, { fileKey: 'first' });
  api.onPost('/media').networkErrorOnce();
  api.onPost('/media').replyOnce(201, { fileKey: 'second' });
  api.onPost('/tickets').reply(201, buildTicket());
  await fillRequest({ photoCount: 2 });
  await pressControl('Send request');

  await pressControl('Retry photo 2');
  await pressControl('Send request');

  expect(getSentBodies('post', '/tickets')).toMatchObject([{ photoKeys: ['first', 'second'] }]);
});

test('an expired upload is sent again', async () => {
  api.onPost('/media').replyOnce(201, { fileKey: 'expired' });
  api.onPost('/media').replyOnce(201, { fileKey: 'fresh' });
  api.onPost('/tickets').replyOnce(400, buildErrorBody('Expired.', { photoKeys: 'Expired.' }));
  api.onPost('/tickets').replyOnce(201, buildTicket());
  await fillRequest({ photoCount: 1 });

  await pressControl('Send request');

  expect(getSentBodies('post', '/tickets')[1]).toMatchObject({ photoKeys: ['fresh'] });
});

test('a retry after a timeout and a restart repeats the Idempotency-Key', async () => {
  api.onPost('/tickets').timeout();
  await fillRequest();
  await pressControl('Send request');
  await expireSession();

  await renderApp('/requests/new');
  await pressControl('Send request');

  const [firstKey] = getSentKeys();
  expect(getSentKeys()).toEqual([expect.any(String), firstKey]);
});

test('the draft survives an expired session for the same user', async () => {
  await fillRequest({ photoCount: 1 });
  await expireSession();

  await renderApp('/requests/new');

  expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  expect(screen.getByText('1 / 5')).toBeOnTheScreen();
});

test('the next account does not see the draft', async () => {
  await fillRequest();
  await expireSession();

  await renderApp('/requests/new', { user: { ...RESIDENT, id: 'user-sara' } });

  expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('');
});

test('a discarded draft is not restored', async () => {
  await fillRequest();
  await pressControl('Discard draft');
  await pressControl('Discard');
  await expireSession();

  await renderApp('/requests/new');

  expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('');
});

test('signing out deletes the draft', async () => {
  await fillRequest();
  await act(async () => router.push('/settings'));
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  screen.unmount();

  await renderApp('/requests/new');

  expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('');
});
