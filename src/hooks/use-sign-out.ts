import AsyncStorage from '@react-native-async-storage/async-storage';

import { signOut } from '@/api/generated';
import { useAdapters } from '@/providers/adapters-context';
import { usePushStore } from '@/stores/push-store';
import { clearSession, useSessionStore } from '@/stores/session-store';

/** A deliberate sign-out. Unlike an expired session, it also deletes the ticket draft. */
export function useSignOut() {
  const { fileStore } = useAdapters();
  return async () => {
    const refresh = useSessionStore.getState().session?.refresh;
    const pushToken = usePushStore.getState().token ?? undefined;
    // Signing out works offline: the phone discards both tokens whether or not this arrives.
    if (refresh) signOut({ refresh, pushToken }).catch(() => undefined);
    clearSession();
    await Promise.all([AsyncStorage.clear(), fileStore.deleteKeptFiles()]);
  };
}
