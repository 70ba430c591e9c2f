import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '@/adapters/secure-storage';
import { restoreSession, useSessionStore } from '@/stores/session-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn().mockRejectedValue(new Error('Could not decrypt the value')),
  setItemAsync: jest.fn(),
}));

test('a secret is kept out of backups to other phones', async () => {
  await secureStorage.setItem('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});

test('an unreadable session starts the app signed out', async () => {
  await restoreSession(secureStorage);

  expect(useSessionStore.getState().session).toBeNull();
});
