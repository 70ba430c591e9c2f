import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { stackOptions } from '@/components/navigation/stack-options';
import { usePushTaps } from '@/hooks/use-push-notifications';
import { useSessionStore } from '@/stores/session-store';

export function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  usePushTaps();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
