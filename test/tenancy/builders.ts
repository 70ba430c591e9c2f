import type { LeaseDetail, MoveOut, Settlement } from '@/api/generated';

import { buildLease, buildMoveRequest } from '../support/leases';

/** An active lease in its renewal window, with an offer. */
export function buildLeaseDetail(overrides: Partial<LeaseDetail> = {}): LeaseDetail {
  return {
    lease: buildLease(),
    offer: { annualRent: 124_000_00, createdAt: '2027-01-02T10:00:00+04:00', declinedAt: null },
    renewal: null,
    nextTerm: { startDate: '2027-04-11', endDate: '2028-04-10' },
    renewalWindowStartDate: '2027-01-10',
    schedule: [],
    moveOut: null,
    earliestMoveOutDate: '2027-02-10',
    ...overrides,
  };
}

export function buildMoveOut(overrides: Partial<MoveOut> = {}): MoveOut {
  return {
    ...buildMoveRequest({ type: 'out', requestedDate: '2027-02-10' }),
    vacatingDate: '2027-02-10',
    maskedIban: 'AE•• •••• 3456',
    settlement: null,
    ...overrides,
  };
}

export function buildSettlement(overrides: Partial<Settlement> = {}): Settlement {
  return {
    vacatingDate: '2027-01-10',
    occupiedDayCount: 100,
    termDayCount: 365,
    depositAmount: 3_650_00,
    rentPaid: 73_000_00,
    rentOwed: 20_000_00,
    unpaidCharges: [],
    deductions: [{ description: 'Repainting', amount: 500_00 }],
    balance: 56_150_00,
    refundSentAt: null,
    fee: null,
    ...overrides,
  };
}
