import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { registerPushToken } from '@/api/generated';
import { useAdapters } from '@/providers/adapters-context';
import { usePushStore } from '@/stores/push-store';

const PERMISSION_KEY = ['push', 'permission'];

/** Read again on each return to the foreground, since the phone's settings can change it. */
export function usePushPermission() {
  const { pushGateway } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
  }).data;
}

export function useRequestPushPermission() {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
    meta: { skipsRefetch: true },
  });
}

export function useRegisterPushToken() {
  const { pushGateway } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const token = await pushGateway.register();
      if (!token) return;
      usePushStore.setState({ token });
      await registerPushToken({ token });
    },
    meta: { skipsRefetch: true },
  });
}
