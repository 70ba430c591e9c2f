import type { Charge, Home, LeaseCard } from '@/api/generated';

import { buildLease } from '../support/leases';

export function buildLeaseCard(fields: Partial<LeaseCard> = {}): LeaseCard {
  return { lease: buildLease(), moveRequest: null, renewalStage: null, ...fields };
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
