import { act } from '@testing-library/react-native';

import { buildNotice } from '../news/builders';
import { api, buildPage, getSentBodies } from '../support/api';
import { createFakeAdapters } from '../support/fake-adapters';
import { advanceTime, pressControl, renderApp, screen } from '../support/render-app';
import { RESIDENT } from '../support/users';

beforeEach(() => {
  api.onGet('/announcements').reply(200, buildPage([buildNotice()]));
  api.onGet('/announcements/notice').reply(200, buildNotice({ title: 'Water off' }));
});

function createAdaptersOpenedByTap() {
  const adapters = createFakeAdapters();
  adapters.pushGateway.onOpen.mockImplementation((handler) => {
    handler('/news/notice');
    return () => undefined;
  });
  return adapters;
}

test("the system's prompt waits for the explanation to be accepted", async () => {
  const adapters = createFakeAdapters();
  adapters.pushGateway.getPermission.mockResolvedValue('undetermined');
  await renderApp('/news', { adapters });
  await screen.findByText('Stay in the loop');
  expect(adapters.pushGateway.requestPermission).not.toHaveBeenCalled();

  await pressControl('Turn on');
  await advanceTime(100);

  expect(getSentBodies('put', '/me/push-token')).toEqual([{ token: 'push-token' }]);
});

test('the feed works when the push service is down', async () => {
  const adapters = createFakeAdapters();
  adapters.pushGateway.getPermission.mockResolvedValue('granted');
  adapters.pushGateway.register.mockRejectedValue(new Error('Service unavailable'));

  await renderApp('/news', { adapters });

  expect(await screen.findByText('New visitor parking bays')).toBeOnTheScreen();
});

test('a push that arrives in the foreground is displayed', async () => {
  const { adapters } = await renderApp('/news');
  const message = { title: 'Water off', body: 'At ten.', route: '/news/notice' };

  await act(async () => adapters.pushGateway.onReceive.mock.lastCall[0](message));

  expect(adapters.pushGateway.display).toHaveBeenCalledWith(message);
});

test('the tap that started the app opens its post', async () => {
  await renderApp('/', { adapters: createAdaptersOpenedByTap() });

  expect(await screen.findByRole('heading', { name: 'Water off' })).toBeOnTheScreen();
});

test('a tap while signed out opens its post after sign-in', async () => {
  api.onPost('/auth/challenge').reply(200, {});
  api.onPost('/auth/sign-in').reply(200, { access: 'a', refresh: 'r', user: RESIDENT });
  await renderApp('/', { user: null, adapters: createAdaptersOpenedByTap() });

  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: 'Water off' })).toBeOnTheScreen();
});
