import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { getQueue, type GetQueueParams, type QueueItem, type QueuePage } from '@/api/generated';
import { findCachedRow, mergePages } from '@/queries/paging';

const QUEUE_KEY = ['dashboard', 'queue'];

export type QueueQuery = ReturnType<typeof useQueue>;

export function useQueue(filters: Omit<GetQueueParams, 'page'>) {
  return useInfiniteQuery({
    queryKey: [...QUEUE_KEY, filters],
    queryFn: ({ pageParam }) => getQueue({ ...filters, page: pageParam }),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select: mergeQueuePages,
  });
}

export function useCachedQueueItem(id: string) {
  return findCachedRow<QueueItem>(useQueryClient(), QUEUE_KEY, id);
}

/** Separates `firstApplication`, which is shown as a card, from the other `rows`. */
function mergeQueuePages(data: InfiniteData<QueuePage>) {
  const { count, rows } = mergePages(data);
  const firstApplication = rows.find(({ kind }) => kind === 'application');
  return {
    count,
    kindCounts: data.pages[0]?.kindCounts ?? [],
    firstApplication,
    rows: rows.filter((row) => row !== firstApplication),
  };
}
