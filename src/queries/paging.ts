import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Row {
  id: string;
}

interface Page<Item> {
  count: number;
  nextPage: number | null;
  results: Item[];
}

export interface PagedRows<Item> {
  count: number;
  rows: Item[];
}

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedRows<Item>>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (page: number) => Promise<Page<Item>>;
  enabled?: boolean;
}

export function usePagedQuery<Item extends Row>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select: mergePages<Item>,
  });
}

export function isPagedData<Item>(data: unknown): data is InfiniteData<Page<Item>> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Finds a row in the cached lists under `queryKey`, as a detail screen's `placeholderData`. */
export function findCachedRow<Item extends Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => (isPagedData<Item>(data) ? mergePages(data).rows : []))
    .find((row) => row.id === id);
}

/** A row repeats across pages when an insert shifts it between two requests. */
export function mergePages<Item extends Row>({ pages }: InfiniteData<Page<Item>>): PagedRows<Item> {
  const rowsById = new Map(pages.flatMap((page) => page.results).map((row) => [row.id, row]));
  return { count: pages.at(-1)?.count ?? 0, rows: [...rowsById.values()] };
}
