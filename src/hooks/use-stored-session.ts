import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { deletePersistedCache } from '@/queries/persistence';
import { usePushStore } from '@/stores/push-store';
import { persistSession, restoreSession, useSessionStore } from '@/stores/session-store';

/** Restores and persists the session, and erases an account's data when its session ends. */
export function useStoredSession(adapters: Adapters): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(adapters.secureStorage).then(() => setIsRestored(true));
  }, [adapters]);

  useEffect(() => {
    if (!isRestored) return;
    const stopPersisting = persistSession(adapters.secureStorage);
    const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
      if (previousSession && !session) void eraseAccountData(adapters, previousSession.user.id);
    });
    return () => {
      stopPersisting();
      unsubscribe();
    };
  }, [adapters, isRestored]);

  return isRestored;
}

async function eraseAccountData({ pushGateway, fileSharing }: Adapters, userId: string) {
  usePushStore.setState({ token: null, pendingRoute: null });
  await Promise.allSettled([
    deletePersistedCache(userId),
    pushGateway.unregister(),
    fileSharing.deleteSharedFiles(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
