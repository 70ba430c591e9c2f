import type { ChargeDetail, Dues } from '@/api/generated';

export const SESSION = {
  providerRef: 'pi_1',
  clientSecret: 'pi_1_secret',
  publishableKey: 'pk_test',
};

export function buildCharge(fields: Partial<ChargeDetail> = {}): ChargeDetail {
  return {
    id: 'rent',
    leaseId: 'lease',
    kind: 'rent',
    status: 'due',
    title: 'Rent · instalment 4 of 4',
    amount: 3_000_000,
    dueDate: '2027-01-11',
    paidAt: null,
    failureMessage: '',
    voidReason: '',
    unitName: 'B-1204, Creek Residences',
    isAwaitingDeposit: false,
    failedAt: null,
    receiptNumber: null,
    refunds: [],
    ...fields,
  };
}

export function buildPaidCharge(fields: Partial<ChargeDetail> = {}): ChargeDetail {
  return buildCharge({
    status: 'paid',
    paidAt: '2027-01-10T14:41:00Z',
    receiptNumber: 'R-004182',
    ...fields,
  });
}

export function buildDues(charges: ChargeDetail[]): Dues {
  return { charges, schedules: [], refunds: [] };
}
