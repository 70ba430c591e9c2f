import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { COMMUNITY } from './builders';
import { api, buildErrorBody, getSentBodies } from '../support/api';
import { createFakeAdapters } from '../support/fake-adapters';
import { fillField, pickDate, pressControl, renderApp, screen } from '../support/render-app';
import { STAFF } from '../support/users';

async function openFilledComposer(adapters = createFakeAdapters()) {
  api.onGet('/staff/communities').reply(200, [COMMUNITY]);
  await renderApp('/staff/news/new', { user: STAFF, adapters });
  await fillField('Title', 'Market');
  await fillField('Details', 'Dates and honey.');
}

test('an event is sent in Dubai time, with a typed Arabic-Indic capacity', async () => {
  api.onPost('/staff/announcements').reply(201, {});
  await openFilledComposer();
  await pressControl('Event', 'tab');
  await pickDate('Starts', '2027-01-23T04:00:00Z');
  await fillField('Where', 'Palm courtyard');
  await fillField('Places', '٤٠');

  await pressControl('Publish');

  expect(getSentBodies('post', '/staff/announcements')).toMatchObject([
    { eventStart: '2027-01-23T08:00:00+04:00', capacity: 40 },
  ]);
});

test("the server's field error is shown and the input is kept", async () => {
  api.onPost('/staff/announcements').reply(400, buildErrorBody('No', { title: 'Too dull.' }));
  await openFilledComposer();

  await pressControl('Publish');

  expect(await screen.findByText('Too dull.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Market');
});

test('a retry after a timeout sends the same idempotency key', async () => {
  api.onPost('/staff/announcements').timeout();
  await openFilledComposer();

  await pressControl('Publish');
  await screen.findByText(/took too long/);
  await pressControl('Publish');

  const keys = api.history.post.map((request) => request.headers?.['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("the phone's back gesture asks before discarding input", async () => {
  await openFilledComposer();

  act(() => router.back());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a denied camera is explained, with a file as the alternative', async () => {
  const adapters = createFakeAdapters();
  adapters.filePicker.takePhoto.mockResolvedValue('denied');
  await openFilledComposer(adapters);

  await pressControl('Add cover');
  await pressControl('Take a photo');

  expect(await screen.findByText(/needs your permission/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
