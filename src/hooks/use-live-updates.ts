import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openLiveConnection } from '@/api/live-connection';
import { useIsForeground, useIsOnline } from '@/hooks/use-device-status';

/** The first key element of queries that read across topics. */
const DASHBOARD_TOPIC = 'dashboard';

export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    return openLiveConnection({
      onHint: (topic) => {
        // A change of lease or account changes what every other list may show.
        const affectsAllQueries = topic === 'leases' || topic === 'account';
        void queryClient.invalidateQueries({
          predicate: ({ queryKey }) =>
            affectsAllQueries || queryKey[0] === topic || queryKey[0] === DASHBOARD_TOPIC,
        });
      },
      onReconnect: () => void queryClient.invalidateQueries(),
    });
  }, [queryClient, isOnline, isForeground]);
}
