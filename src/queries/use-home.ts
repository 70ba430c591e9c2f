import { type QueryClient, useQuery } from '@tanstack/react-query';

import { getHome, type Home } from '@/api/generated';

const HOME_KEY = ['dashboard', 'home'];

export function useHome() {
  return useQuery({ queryKey: HOME_KEY, queryFn: () => getHome() });
}

/** Home's rows are the `placeholderData` of the details that they open. */
export function getCachedHome(queryClient: QueryClient): Home | undefined {
  return queryClient.getQueryData(HOME_KEY);
}
