import { useMutation, useQuery } from '@tanstack/react-query';

import {
  approveApplication,
  cancelApprovedLease,
  dismissRejection,
  getStaffApplication,
  type NewApplicationRequest,
  rejectApplication,
  submitApplication,
  withdrawApplication,
} from '@/api/generated';
import { useDetailMutation } from '@/queries/use-detail-mutation';

function buildReviewKey(leaseId: string) {
  return ['leases', 'staff-application', leaseId];
}

export function useSubmitApplication() {
  return useMutation({ mutationFn: (body: NewApplicationRequest) => submitApplication(body) });
}

export function useWithdrawApplication(leaseId: string) {
  return useMutation({ mutationFn: () => withdrawApplication(leaseId) });
}

export function useDismissRejection(leaseId: string) {
  return useMutation({ mutationFn: () => dismissRejection(leaseId) });
}

export function useStaffApplication(leaseId: string) {
  return useQuery({
    queryKey: buildReviewKey(leaseId),
    queryFn: () => getStaffApplication(leaseId),
  });
}

export function useApproveApplication(leaseId: string) {
  return useDetailMutation(buildReviewKey(leaseId), () => approveApplication(leaseId));
}

export function useRejectApplication(leaseId: string) {
  return useDetailMutation(buildReviewKey(leaseId), (reason: string) =>
    rejectApplication(leaseId, { reason }),
  );
}

export function useCancelApprovedLease(leaseId: string) {
  return useDetailMutation(buildReviewKey(leaseId), (reason: string) =>
    cancelApprovedLease(leaseId, { reason }),
  );
}
