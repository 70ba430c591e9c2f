import type { Charge, ChargeKind } from '@/api/generated';
import { getChargePill, isOverdue } from '@/components/payments/charge-pill';

const KIND_LABELS: Record<ChargeKind, string> = { deposit: 'Deposit', rent: 'Rent', fee: 'Fee' };

/** Drops the deposit and rent of a lease whose moving-in steps still ask for its deposit. */
export function omitChargesAwaitingDeposit(charges: Charge[]): Charge[] {
  const leaseIds = charges.filter(({ kind }) => kind === 'deposit').map(({ leaseId }) => leaseId);
  return charges.filter(({ kind, leaseId }) => kind === 'fee' || !leaseIds.includes(leaseId));
}

/** "Rent due today" or "2 payments, 1 overdue". `first` is the earliest of `charges`. */
export function describeDueCharges(first: Charge, charges: Charge[]): string {
  const overdueCount = charges.filter(isOverdue).length;
  if (charges.length > 1) {
    const payments = `${charges.length} payments`;
    return overdueCount > 0 ? `${payments}, ${overdueCount} overdue` : `${payments} due soon`;
  }
  const { label } = getChargePill(first);
  return `${KIND_LABELS[first.kind]} ${label.replace(/^Due/, 'due')}`;
}
