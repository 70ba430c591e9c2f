import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stack-options';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { usePushNotifications } from '@/hooks/use-push-notifications';
import { useAccountSync } from '@/queries/use-account';

/** The stack over the tabs of a customer or a staff member. */
export function RoleLayout() {
  useAccountSync();
  useLiveUpdates();
  usePushNotifications();

  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
