import { useMutation, useQuery } from '@tanstack/react-query';

import {
  addFee,
  getTenancy,
  listLeaseCharges,
  type NewFeeRequest,
  searchTenancies,
  voidCharge,
} from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { usePagedQuery } from '@/queries/paging';

export function useTenancySearch(search: string) {
  return usePagedQuery({
    queryKey: ['leases', 'tenancy-search', search],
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
