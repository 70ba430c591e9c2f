import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  approveApplication,
  cancelApprovedLease,
  dismissRejection,
  getStaffApplication,
  type NewApplicationRequest,
  rejectApplication,
  type StaffApplication,
  submitApplication,
  withdrawApplication,
} from '@/api/generated';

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
  return useDecision(leaseId, () => approveApplication(leaseId));
}

export function useRejectApplication(leaseId: string) {
  return useDecision(leaseId, (reason: string) => rejectApplication(leaseId, { reason }));
}

export function useCancelApprovedLease(leaseId: string) {
  return useDecision(leaseId, (reason: string) => cancelApprovedLease(leaseId, { reason }));
}

function useDecision<Variables = void>(
  leaseId: string,
  sendDecision: (variables: Variables) => Promise<StaffApplication>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendDecision,
    onSuccess: (review) => queryClient.setQueryData(buildReviewKey(leaseId), review),
  });
}
