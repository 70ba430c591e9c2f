import { randomUUID } from 'expo-crypto';

import type { PushGateway, PushMessage } from '@/adapters/push-gateway';
import type { SecureStorage } from '@/adapters/secure-storage';

import { devClient } from './dev-client';

const TOKEN_KEY = 'fake-push-token';
const POLL_INTERVAL_MS = 1_500;

/** Keeps the permission, display and taps of `gateway`, and polls the server's FakeNotifier. */
export function receiveFakePushes(gateway: PushGateway, storage: SecureStorage): PushGateway {
  async function fetchPushes(): Promise<PushMessage[]> {
    const token = await storage.getItem(TOKEN_KEY);
    if (!token) return [];
    const response = await devClient.get<{ pushes: PushMessage[] }>('/pushes', {
      params: { token },
    });
    return response.data.pushes;
  }

  return {
    ...gateway,

    async register() {
      if ((await gateway.getPermission()) !== 'granted') return null;
      const token = (await storage.getItem(TOKEN_KEY)) ?? `fake-${randomUUID()}`;
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },

    unregister: () => storage.removeItem(TOKEN_KEY),

    onReceive(handler) {
      const timer = setInterval(async () => {
        // A failed poll is repeated at the next interval.
        const pushes = await fetchPushes().catch(() => []);
        pushes.forEach(handler);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
