import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelMoveOut,
  completeMoveOut,
  getMoveOutOptions,
  getMoveOutReview,
  type MoveOut,
  type MoveOutCompletionRequest,
  type NewMoveOutRequest,
  previewSettlement,
  recordMoveOut,
  rejectMoveOut,
  rescheduleMoveOut,
  scheduleMoveOut,
  type SettlementLine,
  submitMoveOut,
  withdrawMoveOut,
} from '@/api/generated';
import { useDetailMutation } from '@/queries/use-detail-mutation';

function buildReviewKey(moveOutId: string) {
  return ['leases', 'move-out-review', moveOutId];
}

export function useSubmitMoveOut(leaseId: string) {
  return useMutation({ mutationFn: (plan: NewMoveOutRequest) => submitMoveOut(leaseId, plan) });
}

export function useWithdrawMoveOut(leaseId: string) {
  return useMutation({ mutationFn: () => withdrawMoveOut(leaseId) });
}

export function useMoveOutReview(moveOutId: string) {
  return useQuery({
    queryKey: buildReviewKey(moveOutId),
    queryFn: () => getMoveOutReview(moveOutId),
  });
}

export function useMoveOutOptions(leaseId: string) {
  return useQuery({
    queryKey: ['leases', 'move-out-options', leaseId],
    queryFn: () => getMoveOutOptions(leaseId),
  });
}

export function useSettlementPreview(moveOut: MoveOut, deductions: SettlementLine[]) {
  return useQuery({
    queryKey: ['charges', 'settlement-preview', moveOut.id, moveOut.vacatingDate, deductions],
    queryFn: () => previewSettlement(moveOut.id, { deductions }),
    placeholderData: keepPreviousData,
  });
}

export function useRecordMoveOut(leaseId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (plan: NewMoveOutRequest) => recordMoveOut(leaseId, plan),
    onSuccess: (review) => queryClient.setQueryData(buildReviewKey(review.moveOut.id), review),
  });
}

/** Schedules a submitted move-out, or reschedules a scheduled one. */
export function useSetVacatingDate({ id, status }: MoveOut) {
  const setDate = status === 'submitted' ? scheduleMoveOut : rescheduleMoveOut;
  return useDetailMutation(buildReviewKey(id), (vacatingDate: string) =>
    setDate(id, { vacatingDate }),
  );
}

export function useRejectMoveOut(moveOutId: string) {
  return useDetailMutation(buildReviewKey(moveOutId), (reason: string) =>
    rejectMoveOut(moveOutId, { reason }),
  );
}

export function useCancelMoveOut(moveOutId: string) {
  return useDetailMutation(buildReviewKey(moveOutId), (reason: string) =>
    cancelMoveOut(moveOutId, { reason }),
  );
}

export function useCompleteMoveOut(moveOutId: string) {
  return useDetailMutation(buildReviewKey(moveOutId), (completion: MoveOutCompletionRequest) =>
    completeMoveOut(moveOutId, completion),
  );
}
