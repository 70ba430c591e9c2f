import type { Lease, MoveRequest } from '@/api/generated';

/** An active lease that ends on 10 April 2027, 89 days from `NOW`. */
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
