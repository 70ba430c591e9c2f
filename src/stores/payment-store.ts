import { create } from 'zustand';

/** When the payment sheet last submitted each charge, in epoch milliseconds, by charge id. */
const usePaymentStore = create<Record<string, number | undefined>>(() => ({}));

export function useSubmissionTime(chargeId: string): number | undefined {
  return usePaymentStore((submissionTimes) => submissionTimes[chargeId]);
}

export function recordSubmission(chargeId: string) {
  usePaymentStore.setState({ [chargeId]: Date.now() });
}

export function clearSubmission(chargeId: string) {
  usePaymentStore.setState({ [chargeId]: undefined });
}
