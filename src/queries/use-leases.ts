import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getLease, type Lease, listLeases, type ListLeasesParams } from '@/api/generated';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { getCachedHome } from '@/queries/use-home';

const LIST_KEY = ['leases', 'list'];

/** The detail shows each instalment's status. A 'leases' hint refetches every query anyway. */
export function buildLeaseKey(id: string) {
  return ['charges', 'lease-detail', id];
}

export function useLeases(filters: Omit<ListLeasesParams, 'page'> = {}) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (page) => listLeases({ ...filters, page }),
  });
}

export function useLease(id: string) {
  return useQuery({ queryKey: buildLeaseKey(id), queryFn: () => getLease(id) });
}

/** Returns the lease as Home or a list last loaded it, to show until its detail arrives. */
export function useCachedLease(id: string): Lease | undefined {
  const queryClient = useQueryClient();
  const homeCards = getCachedHome(queryClient)?.leaseCards;
  return (
    homeCards?.find(({ lease }) => lease.id === id)?.lease ??
    findCachedRow<Lease>(queryClient, LIST_KEY, id)
  );
}
