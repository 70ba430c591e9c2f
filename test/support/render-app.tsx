import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { User } from '@/api/generated';
import { AppProviders } from '@/providers/app-providers';
import { usePushStore } from '@/stores/push-store';
import { SESSION_STORAGE_KEY } from '@/stores/session-store';

import { api } from './api';
import { createFakeAdapters } from './fake-adapters';
import { RESIDENT } from './users';

jest.mock('@/api/live-connection', () => ({ openLiveConnection: () => () => undefined }));

/** Monday 11 January 2027, 12:00 in Dubai. */
export const NOW = new Date('2027-01-11T08:00:00Z');

afterEach(async () => {
  await AsyncStorage.clear();
});

beforeEach(() => {
  onlineManager.setOnline(true);
  usePushStore.setState(usePushStore.getInitialState());
});

interface RenderOptions {
  /** Null starts signed out. */
  user?: User | null;
  adapters?: ReturnType<typeof createFakeAdapters>;
}

/** Starts the whole app at `path`, with fake timers set to `NOW`. */
export async function renderApp(
  path: string,
  { user = RESIDENT, adapters = createFakeAdapters() }: RenderOptions = {},
) {
  if (user) {
    const session = { access: 'access-token', refresh: 'refresh-token', user };
    await adapters.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    api.onGet('/me').reply(200, user);
  }
  const app = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  jest.setSystemTime(NOW);
  await advanceTime(0);
  return { ...app, adapters };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOffline(isOffline = true) {
  return act(async () => onlineManager.setOnline(!isOffline));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** `value` is an ISO instant. */
export async function pickDate(label: string, value: string) {
  await pressControl(new RegExp(`^${label}, `));
  await fillField('Picker value', value);
}

export { screen };
