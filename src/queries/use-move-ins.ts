import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getMoveIn,
  getStaffMoveIn,
  type HandoverRequest,
  handOverKeys,
  type MoveInDateRequest,
  type NewMoveInRequest,
  rejectMoveIn,
  scheduleMoveIn,
  submitMoveIn,
} from '@/api/generated';
import { useDetailMutation } from '@/queries/use-detail-mutation';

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
  return useDetailMutation(buildReviewKey(id), (body: MoveInDateRequest) =>
    scheduleMoveIn(id, body),
  );
}

export function useRejectMoveIn(id: string) {
  return useDetailMutation(buildReviewKey(id), (reason: string) => rejectMoveIn(id, { reason }));
}

export function useHandOverKeys(id: string) {
  return useDetailMutation(buildReviewKey(id), (body: HandoverRequest) => handOverKeys(id, body));
}
