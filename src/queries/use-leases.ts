import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getLease, type LeaseDetail, listLeases, type ListLeasesParams } from '@/api/generated';
import { usePagedQuery } from '@/queries/paging';

/** The detail shows each instalment's status. A 'leases' hint refetches every query anyway. */
function buildDetailKey(id: string) {
  return ['charges', 'lease-detail', id];
}

export function useLeases(filters: Omit<ListLeasesParams, 'page'> = {}) {
  return usePagedQuery({
    queryKey: ['leases', 'list', filters],
    fetchPage: (page) => listLeases({ ...filters, page }),
  });
}

export function useLease(id: string) {
  return useQuery({ queryKey: buildDetailKey(id), queryFn: () => getLease(id) });
}

/** A write whose response is the lease's new detail. */
export function useLeaseMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<LeaseDetail>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (detail) => queryClient.setQueryData(buildDetailKey(detail.lease.id), detail),
  });
}
