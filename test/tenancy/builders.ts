import type { LeaseDetail, MoveOut, Settlement } from '@/api/generated';

/** An active lease that ends on 10 April 2027, 89 days from `NOW`, with an offer. */
export function buildLeaseDetail(overrides: Partial<LeaseDetail> = {}): LeaseDetail {
  return {
    lease: {
      id: 'lease-1',
      unit: {
        id: 'unit-1',
        code: 'B-1204',
        bedrooms: 2,
        communityId: 'community-1',
        communityName: 'Creek Residences',
        coverKey: null,
      },
      status: 'active',
      startDate: '2026-04-11',
      endDate: '2027-04-10',
      annualRent: 120_000_00,
      depositAmount: 6_000_00,
      instalments: 1,
      occupants: 2,
      previousLeaseId: null,
      createdAt: '2026-04-01T10:00:00+04:00',
      approvedAt: '2026-04-02T10:00:00+04:00',
      depositDeadlineDate: '2026-04-09',
      rejectReason: '',
      cancelReason: '',
    },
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
    id: 'move-out-1',
    type: 'out',
    status: 'submitted',
    requestedDate: '2027-02-10',
    scheduledDate: null,
    completedAt: null,
    rejectReason: '',
    createdAt: '2027-01-11T10:00:00+04:00',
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
