import type { Announcement } from '@/api/generated';

export const COMMUNITY = { id: 'creek', name: 'Creek Residences', lat: 25.2, lng: 55.3 };

export function buildNotice(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: 'notice',
    community: COMMUNITY,
    kind: 'notice',
    title: 'New visitor parking bays',
    body: 'Twelve shaded bays open on Monday.',
    coverKey: null,
    isPinned: false,
    publishedAt: '2027-01-11T10:00:00+04:00',
    eventStart: null,
    eventEnd: null,
    venue: '',
    capacity: null,
    rsvpCount: 0,
    remainingCapacity: null,
    isCancelled: false,
    isUnread: false,
    hasRsvp: false,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<Announcement> = {}): Announcement {
  return buildNotice({
    id: 'event',
    kind: 'event',
    title: 'Film night',
    body: 'Bring a blanket.',
    eventStart: '2027-01-15T19:30:00+04:00',
    eventEnd: '2027-01-15T22:00:00+04:00',
    venue: 'Central lawn',
    ...overrides,
  });
}
