import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { api } from '../support/api';
import { advanceTime, fillField, pressControl, renderApp, screen } from '../support/render-app';
import { RESIDENT } from '../support/users';
import { buildTicket } from '../tickets/builders';

const RESPONSE_DELAY_MS = 3_000;

function delayResponse(status: number, body?: unknown) {
  return () =>
    new Promise<[number, unknown]>((resolve) =>
      setTimeout(() => resolve([status, body]), RESPONSE_DELAY_MS),
    );
}

/** Opens Profile over Settings, saves it, and goes back before the response arrives. */
async function leaveProfileDuringSave() {
  await renderApp('/more');
  await pressControl('Settings');
  act(() => router.push('/profile'));
  await fillField('Full name', 'Layla Saleh');
  await pressControl('Save');
  await pressControl('Back');
  await advanceTime(RESPONSE_DELAY_MS);
}

test('leaving a form with unsaved input asks first', async () => {
  await renderApp('/feedback');
  await fillField('Comment (optional)', 'Quick to pay.');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a save that succeeds after the user left closes no other screen', async () => {
  api.onPatch('/me').reply(delayResponse(200, RESIDENT));

  await leaveProfileDuringSave();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a save that fails after the user left is reported', async () => {
  api.onPatch('/me').reply(delayResponse(500));

  await leaveProfileDuringSave();

  expect(screen.getByText(/The problem is on our side/)).toBeOnTheScreen();
});

test('a confirmation stays open during its request and shows the failure', async () => {
  api.onGet('/tickets/ticket').reply(200, buildTicket({ status: 'open' }));
  api.onPost('/tickets/ticket/cancel').reply(delayResponse(500));
  await renderApp('/requests/ticket');
  await pressControl('Cancel request');
  await pressControl('Yes, cancel it');

  await pressControl('Close');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText(/The problem is on our side/)).toBeOnTheScreen();
});
