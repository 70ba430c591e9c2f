import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { isNotFound } from '@/api/api-error';
import { appVersion } from '@/constants/config';
import { isPagedData } from '@/queries/paging';
import { CACHE_LIFETIME_MS } from '@/queries/query-client';
import { useSessionStore } from '@/stores/session-store';

// Android cannot read back a stored value over 2 MB.
const MAX_QUERY_COUNT = 60;
const MAX_PAGE_COUNT = 2;

export function createPersistOptions(userId: string) {
  const persister = createAsyncStoragePersister({
    key: buildCacheKey(userId),
    serialize: (client) => JSON.stringify(trimCache(client)),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can fire after sign-out.
      setItem: async (key, value) => {
        const isSignedIn = useSessionStore.getState().session?.user.id === userId;
        if (isSignedIn) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    buster: appVersion,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state }: Query) =>
        state.data !== undefined && !isNotFound(state.error),
    },
  };
}

export function deletePersistedCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(buildCacheKey(userId));
}

function buildCacheKey(userId: string): string {
  return `query-cache:${userId}`;
}

/** Keeps the most recently updated queries, their first pages, and no error state. */
function trimCache(client: PersistedClient): PersistedClient {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: trimPages(query.state.data),
        status: 'success' as const,
        error: null,
      },
    }));
  return { ...client, clientState: { ...client.clientState, queries } };
}

function trimPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}
