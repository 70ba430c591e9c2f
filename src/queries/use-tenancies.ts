import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addFee,
  getTenancy,
  listLeaseCharges,
  type NewFeeRequest,
  searchTenancies,
  type TenancySummary,
  voidCharge,
} from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { findCachedRow, usePagedQuery } from '@/queries/paging';

const SEARCH_KEY = ['leases', 'tenancy-search'];

export function useTenancySearch(search: string) {
  return usePagedQuery({
    queryKey: [...SEARCH_KEY, search],
    fetchPage: (page) => searchTenancies({ search, page }),
    enabled: search !== '',
  });
}

export function useTenancy(leaseId: string) {
  return useQuery({
    queryKey: ['dashboard', 'tenancy', leaseId],
    queryFn: async () => {
      const [tenancy, charges] = await Promise.all([
        getTenancy(leaseId),
        listLeaseCharges(leaseId),
      ]);
      return { ...tenancy, charges };
    },
  });
}

/** Returns the tenancy's search result, to show until its detail arrives. */
export function useCachedTenancy(leaseId: string) {
  return findCachedRow<TenancySummary>(useQueryClient(), SEARCH_KEY, leaseId);
}

export function useAddFee(leaseId: string) {
  const { headers, renewKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (fee: NewFeeRequest) => addFee(leaseId, fee, headers),
    onSuccess: renewKey,
  });
}

export function useVoidCharge(chargeId: string) {
  return useMutation({ mutationFn: (reason: string) => voidCharge(chargeId, { reason }) });
}
