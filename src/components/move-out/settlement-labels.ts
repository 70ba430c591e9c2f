import type { Settlement } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';
import { formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

export function getBalanceLabel(balance: number): string {
  if (balance === 0) return 'Balance';
  return balance > 0 ? 'Refund' : 'Final payment';
}

export function getSettlementPill({ balance, refundSentAt, fee }: Settlement): PillContent {
  if (balance > 0) {
    return refundSentAt
      ? { label: 'Sent', tone: 'success' }
      : { label: 'To be sent', tone: 'info' };
  }
  if (fee?.status === 'due') return { label: 'Due', tone: 'warning' };
  if (fee?.status === 'processing') return { label: 'Confirming', tone: 'info' };
  return { label: 'Settled', tone: 'success' };
}

/** One sentence, for the resident, on what is left of a completed settlement. */
export function describeBalance({ balance, refundSentAt, fee }: Settlement): string {
  if (balance > 0) {
    return refundSentAt
      ? `We sent your refund of ${formatAmount(balance)} on ${formatDate(refundSentAt)}.`
      : `We'll refund ${formatAmount(balance)} to your bank.`;
  }
  if (fee?.status === 'due') return `There's ${formatAmount(-balance)} left to pay.`;
  if (fee?.status === 'processing') return "We're confirming your final payment.";
  return "Your account is settled, and there's nothing to pay.";
}
