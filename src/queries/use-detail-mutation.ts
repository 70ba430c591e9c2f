import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';

/** A write whose response replaces the cached data at `queryKey`, without waiting for a refetch. */
export function useDetailMutation<Detail, Variables = void>(
  queryKey: QueryKey,
  mutationFn: (variables: Variables) => Promise<Detail>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (detail) => queryClient.setQueryData(queryKey, detail),
  });
}
