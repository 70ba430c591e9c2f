import type { Charge, ChargeKind } from '@/api/generated';
import { countDaysUntil, formatShortDate } from '@/utils/dates';

const KIND_LABELS: Record<ChargeKind, string> = { deposit: 'Deposit', rent: 'Rent', fee: 'Fee' };

/** Drops the deposit and rent of a lease whose moving-in steps still ask for its deposit. */
export function omitChargesAwaitingDeposit(charges: Charge[]): Charge[] {
  const leaseIds = charges.filter(({ kind }) => kind === 'deposit').map(({ leaseId }) => leaseId);
  return charges.filter(({ kind, leaseId }) => kind === 'fee' || !leaseIds.includes(leaseId));
}

/** "Rent due today" or "2 payments, the first overdue since 3 Jan". `first` is due earliest. */
export function describeDueCharges(first: Charge, chargeCount: number): string {
  const subject =
    chargeCount === 1 ? KIND_LABELS[first.kind] : `${chargeCount} payments, the first`;
  const dayCount = countDaysUntil(first.dueDate);
  if (dayCount < 0) return `${subject} overdue since ${formatShortDate(first.dueDate)}`;
  if (dayCount === 0) return `${subject} due today`;
  return `${subject} due ${dayCount === 1 ? 'tomorrow' : formatShortDate(first.dueDate)}`;
}
