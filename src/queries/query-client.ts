import { MutationCache, QueryClient } from '@tanstack/react-query';

import { toApiError } from '@/api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set for a write that updates the cache itself, or changes nothing that is cached. */
      skipsRefetch?: boolean;
    };
  }
}

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

/** The first element of a query key is the topic of the live hints that invalidate it. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        staleTime: 15_000,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => failureCount < 1 && shouldRetry(error),
      },
      // An offline write fails at once instead of being queued and replayed.
      mutations: { networkMode: 'always' },
    },
    // Any write, also a refused one, refetches what is on screen, so no screen is left stale.
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _context, mutation) => {
        if (!mutation.meta?.skipsRefetch) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

function shouldRetry(error: unknown): boolean {
  const apiError = toApiError(error);
  return apiError.isRetryable && apiError.code !== 'timeout';
}
