import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelMoveOut,
  completeMoveOut,
  getMoveOutOptions,
  getMoveOutReview,
  type MoveOut,
  type MoveOutCompletionRequest,
  type MoveOutReview,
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
  return useReviewMutation((plan: NewMoveOutRequest) => recordMoveOut(leaseId, plan));
}

/** Schedules a submitted move-out, or reschedules a scheduled one. */
export function useSetVacatingDate({ id, status }: MoveOut) {
  const setDate = status === 'submitted' ? scheduleMoveOut : rescheduleMoveOut;
  return useReviewMutation((vacatingDate: string) => setDate(id, { vacatingDate }));
}

export function useRejectMoveOut(moveOutId: string) {
  return useReviewMutation((reason: string) => rejectMoveOut(moveOutId, { reason }));
}

export function useCancelMoveOut(moveOutId: string) {
  return useReviewMutation((reason: string) => cancelMoveOut(moveOutId, { reason }));
}

export function useCompleteMoveOut(moveOutId: string) {
  return useReviewMutation((completion: MoveOutCompletionRequest) =>
    completeMoveOut(moveOutId, completion),
  );
}

function useReviewMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<MoveOutReview>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (review) => queryClient.setQueryData(buildReviewKey(review.moveOut.id), review),
  });
}
