import { fireEvent } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { api, buildErrorBody, getSentBodies } from '../support/api';
import { createFakeAdapters } from '../support/fake-adapters';
import { advanceTime, pressControl, renderApp, screen, setOffline } from '../support/render-app';
import { RESIDENT } from '../support/users';

// Testing Library's role query and `toBeChecked` recognise only iOS's native switch.
const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

async function turnOffNewPosts() {
  fireEvent(await screen.findByLabelText('New posts'), 'valueChange', false);
  await advanceTime(0);
}

test('an unanswered permission is requested from the system', async () => {
  const adapters = createFakeAdapters();
  adapters.pushGateway.getPermission.mockResolvedValue('undetermined');
  await renderApp('/settings', { adapters });

  await pressControl(/^On this phone, Turn on/);

  expect(await screen.findByRole('button', { name: /^On this phone, .*On$/ })).toBeOnTheScreen();
});

test("a denied permission opens the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('/settings');

  await pressControl(/^On this phone, Allow them/);

  expect(openSettings).toHaveBeenCalled();
});

test('turning off new posts mutes them on the server', async () => {
  api.onPatch('/me').reply(200, { ...RESIDENT, isNewsMuted: true });
  await renderApp('/settings');

  await turnOffNewPosts();

  expect(getSentBodies('patch', '/me')).toEqual([{ isNewsMuted: true }]);
});

test('the switch returns to on when muting fails', async () => {
  api.onPatch('/me').reply(500);
  await renderApp('/settings');

  await turnOffNewPosts();

  expect(screen.getByLabelText('New posts')).toHaveProp(SWITCH_VALUE_PROP, true);
});

test('signing out works offline', async () => {
  await renderApp('/settings');
  await setOffline();
  await pressControl('Sign out');

  await pressControl('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a deletion that has become blocked shows what must happen first', async () => {
  api.onGet('/me/deletion-check').reply(200, { blockers: [] });
  api.onDelete('/me').reply(409, buildErrorBody("Your account can't be deleted yet."));
  await renderApp('/delete-account');
  await pressControl('Delete my account');
  api.onGet('/me/deletion-check').reply(200, { blockers: ['unpaid_charge'] });

  await pressControl('Yes, delete it');

  expect(await screen.findByText("Settle what's unpaid")).toBeOnTheScreen();
});
