import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stack-options';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { usePushNotifications } from '@/hooks/use-push-notifications';
import { AccountProvider } from '@/providers/account-provider';
import { useAccountSync } from '@/queries/use-account';
import { useSessionStore } from '@/stores/session-store';

export function SignedInLayout() {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) return null;

  return (
    <AccountProvider key={user.id} user={user}>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={!user.hasProfile}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={user.hasProfile && user.role !== 'staff'}>
          <Stack.Screen name="(customer)" />
        </Stack.Protected>
        <Stack.Protected guard={user.hasProfile && user.role === 'staff'}>
          <Stack.Screen name="staff" />
        </Stack.Protected>
      </Stack>
      {user.hasProfile && <ServerSync />}
    </AccountProvider>
  );
}

/** Keeps the user, the cached queries and pushes current on every signed-in route. */
function ServerSync() {
  useAccountSync();
  useLiveUpdates();
  usePushNotifications();
  return null;
}
