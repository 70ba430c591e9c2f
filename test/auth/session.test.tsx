import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildNotice } from '../news/builders';
import { api, buildPage, getSentBodies } from '../support/api';
import { createFakeAdapters } from '../support/fake-adapters';
import { advanceTime, fillField, pressControl, renderApp, screen } from '../support/render-app';
import { PROSPECT, STAFF } from '../support/users';

const NEW_USER = { ...PROSPECT, fullName: '', mobile: '', hasProfile: false };

function expireAccessToken() {
  api
    .onGet(/^\/(announcements|home)$/)
    .reply(({ headers, url }) =>
      headers?.Authorization !== 'Bearer new-token'
        ? [401]
        : [url === '/home' ? 500 : 200, buildPage([buildNotice()])],
    );
}

test('concurrent 401s share one token refresh', async () => {
  expireAccessToken();
  api.onPost('/auth/refresh').reply(200, { access: 'new-token' });

  await renderApp('/news');

  expect(await screen.findByText('New visitor parking bays')).toBeOnTheScreen();
  expect(getSentBodies('post', '/auth/refresh')).toEqual([{ refresh: 'refresh-token' }]);
});

test('a refused refresh returns to Sign-in', async () => {
  expireAccessToken();
  api.onPost('/auth/refresh').reply(401);

  await renderApp('/news');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a lost refresh response keeps the user signed in', async () => {
  expireAccessToken();
  api.onPost('/auth/refresh').networkError();

  await renderApp('/news');
  await advanceTime(2_000);

  expect(await screen.findByText("We couldn't load the news")).toBeOnTheScreen();
});

test('signing out offline leaves nothing of the account on the phone', async () => {
  api.onPost('/auth/sign-out').networkError();
  await AsyncStorage.setItem('draft', 'The tap drips');
  const { adapters } = await renderApp('/', { user: NEW_USER });

  await pressControl('Sign out');
  await advanceTime(2_000);

  expect(await adapters.secureStorage.getItem('session')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(adapters.pushGateway.unregister).toHaveBeenCalled();
});

test('a failure at the provider is explained', async () => {
  api.onPost('/auth/challenge').reply(200, {});
  const adapters = createFakeAdapters();
  adapters.signInProvider.requestIdToken.mockRejectedValue(new Error('invalid_grant'));
  await renderApp('/', { user: null, adapters });

  await pressControl('Sign in');

  expect(await screen.findByText("Sign-in didn't finish. Please try again.")).toBeOnTheScreen();
});

test('the first-run form refuses a landline', async () => {
  await renderApp('/', { user: NEW_USER });
  await fillField('Full name', 'Salma Darwish');
  await fillField('Mobile number', '04 234 5678');

  await pressControl('Continue');

  expect(await screen.findByText(/^Enter a mobile number/)).toBeOnTheScreen();
});

test('for staff, Back on a screen that a link opened leads to the Queue', async () => {
  await renderApp('/settings', { user: STAFF });

  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Queue', selected: true })).toBeOnTheScreen();
});
