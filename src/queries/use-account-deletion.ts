import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { checkAccountDeletion, deleteAccount } from '@/api/generated';

const CHECK_KEY = ['account', 'deletion-check'];

export function useDeletionCheck() {
  return useQuery({ queryKey: CHECK_KEY, queryFn: () => checkAccountDeletion(), staleTime: 0 });
}

export function useDeleteAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onError: () => void queryClient.invalidateQueries({ queryKey: CHECK_KEY }),
    // After a success every refetch would be refused.
    meta: { skipsRefetch: true },
  });
}
