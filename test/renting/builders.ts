import type { StaffMoveIn, UnitDetail, UnitListing } from '@/api/generated';

import { buildLease, buildMoveRequest } from '../support/leases';

export const UNIT: UnitListing = {
  id: 'unit',
  code: 'B-1204',
  bedrooms: 2,
  communityId: 'creek',
  communityName: 'Creek Residences',
  coverKey: null,
  areaSqft: 1240,
  annualRent: 120_000_00,
  maxInstalments: 4,
  availableFromDate: '2027-01-01',
};

export const APPROVED_LEASE = buildLease({
  id: 'lease',
  unit: UNIT,
  status: 'approved',
  startDate: '2027-02-01',
  endDate: '2028-01-31',
  depositDeadlineDate: '2027-01-17',
});

export const KEY_COLLECTION_WINDOW = { earliestDate: '2027-01-11', latestDate: '2028-01-31' };

export const SCHEDULED_MOVE_IN = buildMoveRequest({
  id: 'move-in',
  status: 'scheduled',
  scheduledDate: '2027-02-01',
});

export function buildUnitDetail(fields: Partial<UnitDetail> = {}): UnitDetail {
  return {
    unit: UNIT,
    isAvailable: true,
    photoKeys: [],
    community: { id: 'creek', name: 'Creek Residences', lat: 25.2, lng: 55.3 },
    amenities: [],
    depositAmount: 6_000_00,
    startWindow: { earliestDate: '2027-01-11', latestDate: '2027-04-11' },
    openApplication: null,
    ...fields,
  };
}

export function buildStaffMoveIn(fields: Partial<StaffMoveIn> = {}): StaffMoveIn {
  return {
    moveRequest: SCHEDULED_MOVE_IN,
    lease: APPROVED_LEASE,
    tenant: { id: 'user-arjun', fullName: 'Arjun Menon', mobile: '+971501234567' },
    deposit: { id: 'deposit', status: 'paid' },
    documents: [],
    keyCollectionWindow: KEY_COLLECTION_WINDOW,
    decisions: [],
    ...fields,
  };
}
