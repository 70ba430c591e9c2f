import { useQueryClient } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-device-status';
import { useAdapters } from '@/providers/adapters-context';
import { usePushPermission, useRegisterPushToken } from '@/queries/use-push';
import { usePushStore } from '@/stores/push-store';

/** Records taps, also while signed out, for `usePushNotifications` to open. */
export function usePushTaps() {
  const { pushGateway } = useAdapters();
  useEffect(
    () => pushGateway.onOpen((route) => usePushStore.setState({ pendingRoute: route })),
    [pushGateway],
  );
}

/** Registers the phone, displays foreground pushes and opens tapped ones. */
export function usePushNotifications() {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const permission = usePushPermission();
  const { mutate: registerToken } = useRegisterPushToken();
  const pendingRoute = usePushStore((state) => state.pendingRoute);

  useEffect(() => {
    if (permission === 'granted' && isOnline) registerToken();
  }, [permission, isOnline, registerToken]);

  useEffect(
    () =>
      pushGateway.onReceive((message) => {
        void pushGateway.display(message);
        void queryClient.invalidateQueries();
      }),
    [pushGateway, queryClient],
  );

  useEffect(() => {
    if (!pendingRoute) return;
    usePushStore.setState({ pendingRoute: null });
    router.navigate(pendingRoute as Href);
  }, [pendingRoute]);
}
