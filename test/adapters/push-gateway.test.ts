import notifee from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import { createPushGateway } from '@/adapters/push-gateway';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn().mockResolvedValue({ data: 'ExponentPushToken[1]' }),
  getLastNotificationResponse: jest.fn().mockReturnValue(null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const expoMock = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const notifeeMock = notifee as unknown as Record<keyof typeof notifee, jest.Mock>;

const data = { route: '/news/1' };
const REMOTE_PUSH = { request: { content: { title: 'Water off', body: 'At ten.', data } } };

async function subscribeToTaps() {
  const handler = jest.fn();
  createPushGateway().onOpen(handler);
  await Promise.resolve();
  return handler;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is %s', async (status, expectedPermission) => {
  expoMock.getPermissionsAsync.mockResolvedValue(status);

  expect(await createPushGateway().getPermission()).toBe(expectedPermission);
});

test('the Android channel is created before the prompt', async () => {
  await createPushGateway().requestPermission();

  expect(notifeeMock.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
    expoMock.requestPermissionsAsync.mock.invocationCallOrder[0] ?? 0,
  );
});

test.each([
  [true, 'ExponentPushToken[1]'],
  [false, null],
])('with granted=%s, registering gives %s', async (granted, expectedToken) => {
  expoMock.getPermissionsAsync.mockResolvedValue({ granted });

  expect(await createPushGateway().register()).toBe(expectedToken);
});

test('unregistering clears the tray and stops pushes', async () => {
  await createPushGateway().unregister();

  expect(expoMock.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(expoMock.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test("Expo's foreground banner is suppressed", async () => {
  createPushGateway();

  const behaviour = await expoMock.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behaviour.shouldShowBanner).toBe(false);
});

test('a foreground push is passed on with its route', () => {
  const handler = jest.fn();
  createPushGateway().onReceive(handler);

  expoMock.addNotificationReceivedListener.mock.lastCall[0](REMOTE_PUSH);

  expect(handler).toHaveBeenCalledWith({ title: 'Water off', body: 'At ten.', route: '/news/1' });
});

test('a displayed notification carries its route', async () => {
  await createPushGateway().display({ title: 'Water off', body: 'At ten.', route: '/news/1' });

  expect(notifeeMock.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ data }));
});

test('a tap on a remote push in the background opens its route', async () => {
  const handler = await subscribeToTaps();

  expoMock.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: REMOTE_PUSH });

  expect(handler).toHaveBeenCalledWith('/news/1');
});

test('a remote push that started the app opens its route', async () => {
  expoMock.getLastNotificationResponse.mockReturnValueOnce({ notification: REMOTE_PUSH });

  expect(await subscribeToTaps()).toHaveBeenCalledWith('/news/1');
});

test("Notifee's notification that started the app opens its route", async () => {
  notifeeMock.getInitialNotification.mockResolvedValueOnce({ notification: { data } });

  expect(await subscribeToTaps()).toHaveBeenCalledWith('/news/1');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a press that reaches %s opens its route',
  async (subscription) => {
    const handler = await subscribeToTaps();

    await notifeeMock[subscription].mock.lastCall[0]({
      type: 1,
      detail: { notification: { data } },
    });

    expect(handler).toHaveBeenCalledWith('/news/1');
  },
);

test('a dismissed notification opens nothing', async () => {
  const handler = await subscribeToTaps();

  await notifeeMock.onForegroundEvent.mock.lastCall[0]({
    type: 0,
    detail: { notification: { data } },
  });

  expect(handler).not.toHaveBeenCalled();
});
