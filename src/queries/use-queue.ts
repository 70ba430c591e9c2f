import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { getQueue, type GetQueueParams, type QueuePage } from '@/api/generated';
import { mergePages } from '@/queries/paging';

export type QueueQuery = ReturnType<typeof useQueue>;

export function useQueue(filters: Omit<GetQueueParams, 'page'>) {
  return useInfiniteQuery({
    queryKey: ['dashboard', 'queue', filters],
    queryFn: ({ pageParam }) => getQueue({ ...filters, page: pageParam }),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select: mergeQueuePages,
  });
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
