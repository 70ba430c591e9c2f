import type { Charge, Home, Lease, LeaseCard, MoveRequest } from '@/api/generated';

export function buildLease(fields: Partial<Lease> = {}): Lease {
  return {
    id: 'lease-1',
    unit: {
      id: 'unit-1',
      code: 'B-1204',
      bedrooms: 2,
      communityId: 'creek',
      communityName: 'Creek Residences',
      coverKey: null,
    },
    status: 'active',
    startDate: '2026-04-11',
    endDate: '2027-04-10',
    annualRent: 120_000_00,
    depositAmount: 6_000_00,
    instalments: 4,
    occupants: 1,
    previousLeaseId: null,
    createdAt: '2026-04-01T08:00:00Z',
    approvedAt: '2026-04-02T08:00:00Z',
    depositDeadlineDate: null,
    rejectReason: '',
    cancelReason: '',
    ...fields,
  };
}

export function buildLeaseCard(fields: Partial<LeaseCard> = {}): LeaseCard {
  return { lease: buildLease(), moveRequest: null, renewalStage: null, ...fields };
}

export function buildMoveRequest(fields: Partial<MoveRequest> = {}): MoveRequest {
  return {
    id: 'move-1',
    type: 'in',
    status: 'submitted',
    requestedDate: '2027-02-01',
    scheduledDate: null,
    completedAt: null,
    rejectReason: '',
    createdAt: '2027-01-10T08:00:00Z',
    ...fields,
  };
}

export function buildCharge(fields: Partial<Charge> = {}): Charge {
  return {
    id: 'charge-1',
    leaseId: 'lease-1',
    kind: 'rent',
    status: 'due',
    title: 'Rent · instalment 4 of 4',
    amount: 30_000_00,
    dueDate: '2027-01-11',
    paidAt: null,
    failureMessage: '',
    voidReason: '',
    ...fields,
  };
}

export function buildHome(fields: Partial<Home> = {}): Home {
  return {
    leaseCards: [buildLeaseCard()],
    amountDue: 0,
    dueCharges: [],
    openTickets: [],
    announcements: [],
    unreadAnnouncementCount: 0,
    unreadEnquiryCount: 0,
    identityDocuments: [],
    ...fields,
  };
}
