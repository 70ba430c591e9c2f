import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getMoveIn,
  getStaffMoveIn,
  type HandoverRequest,
  handOverKeys,
  type MoveInDateRequest,
  type NewMoveInRequest,
  rejectMoveIn,
  scheduleMoveIn,
  type StaffMoveIn,
  submitMoveIn,
} from '@/api/generated';

function buildReviewKey(id: string) {
  return ['leases', 'staff-move-in', id];
}

export function useMoveInPlan(leaseId: string) {
  return useQuery({ queryKey: ['leases', 'move-in', leaseId], queryFn: () => getMoveIn(leaseId) });
}

export function useSubmitMoveIn(leaseId: string) {
  return useMutation({ mutationFn: (body: NewMoveInRequest) => submitMoveIn(leaseId, body) });
}

export function useStaffMoveIn(id: string) {
  return useQuery({ queryKey: buildReviewKey(id), queryFn: () => getStaffMoveIn(id) });
}

export function useScheduleMoveIn(id: string) {
  return useDecision(id, (body: MoveInDateRequest) => scheduleMoveIn(id, body));
}

export function useRejectMoveIn(id: string) {
  return useDecision(id, (reason: string) => rejectMoveIn(id, { reason }));
}

export function useHandOverKeys(id: string) {
  return useDecision(id, (body: HandoverRequest) => handOverKeys(id, body));
}

function useDecision<Variables>(
  id: string,
  sendDecision: (variables: Variables) => Promise<StaffMoveIn>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendDecision,
    onSuccess: (review) => queryClient.setQueryData(buildReviewKey(id), review),
  });
}
