import type { UseQueryResult } from '@tanstack/react-query';

/** What the layout components read from a plain or a paged query. */
export type ScreenQuery<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching' | 'isPaused'
> & {
  isFetchNextPageError?: boolean;
  refetch: () => Promise<unknown>;
};
