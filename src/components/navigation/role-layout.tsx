import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stack-options';

/** The stack over the tabs of a customer or a staff member. */
export function RoleLayout() {
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
