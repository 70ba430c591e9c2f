import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { toApiError } from '@/api/api-error';
import {
  type Charge,
  type ChargeDetail,
  type Dues,
  getCharge,
  getDues,
  listPaidCharges,
  type OwnCharge,
  payCharge,
} from '@/api/generated';
import { useAdapters } from '@/providers/adapters-context';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { clearSubmission, recordSubmission } from '@/stores/payment-store';
import { showError, showRefusal } from '@/utils/feedback';

const DUES_KEY = ['charges', 'dues'];
const HISTORY_KEY = ['charges', 'history'];
const POLL_INTERVAL_MS = 2_000;
const SHEET_FAILURE_MESSAGE = "The payment didn't finish. Please try again.";
/** Refusals that mean that an earlier payment of the charge was submitted. */
const SUBMITTED_ERROR_CODES = ['payment_in_progress', 'already_paid'];

export function isUnpaid({ status }: Pick<Charge, 'status'>): boolean {
  return status === 'due' || status === 'processing';
}

export function useDues() {
  return useQuery({ queryKey: DUES_KEY, queryFn: () => getDues() });
}

export function usePaidCharges() {
  return usePagedQuery({ queryKey: HISTORY_KEY, fetchPage: (page) => listPaidCharges({ page }) });
}

/** With `shouldPoll`, refetches until the charge is paid or void. */
export function useCharge(id: string, { shouldPoll }: { shouldPoll: boolean }) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['charges', 'detail', id],
    queryFn: () => getCharge(id),
    placeholderData: () => findListedCharge(queryClient, id),
    refetchInterval: ({ state }) =>
      shouldPoll && (!state.data || isUnpaid(state.data)) ? POLL_INTERVAL_MS : false,
  });
}

function findListedCharge(queryClient: QueryClient, id: string): ChargeDetail | undefined {
  const charge =
    findCachedRow<OwnCharge>(queryClient, HISTORY_KEY, id) ??
    queryClient.getQueryData<Dues>(DUES_KEY)?.charges.find((row) => row.id === id);
  return charge && { ...charge, refunds: [] };
}

/** `mutate(chargeId)` opens the payment sheet, then the charge's screen. It flashes its errors. */
export function usePayCharge() {
  const { paymentSheet } = useAdapters();
  return useMutation({
    mutationFn: async (chargeId: string) => {
      const session = await payCharge(chargeId);
      clearSubmission(chargeId);
      return paymentSheet.present(session);
    },
    onSuccess: (result, chargeId) => {
      if (result.status === 'submitted') showConfirmation(chargeId);
      if (result.status === 'failed') showRefusal(result.message ?? SHEET_FAILURE_MESSAGE);
    },
    onError: (error, chargeId) => {
      if (SUBMITTED_ERROR_CODES.includes(toApiError(error).code)) showConfirmation(chargeId);
      else showError(error);
    },
  });
}

function showConfirmation(chargeId: string) {
  recordSubmission(chargeId);
  router.navigate(`/charges/${chargeId}`);
}
