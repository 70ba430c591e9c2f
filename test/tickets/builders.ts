import type { Message, Ticket, TicketEvent, TicketStatus } from '@/api/generated';

export const LEASE = { id: 'lease', unit: { code: 'B-1204', communityName: 'Creek Residences' } };

export function buildTicket(fields: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket',
    reference: 1042,
    status: 'open',
    scope: 'unit',
    category: 'plumbing',
    description: 'The kitchen tap is dripping.',
    photoKeys: [],
    visitWindow: 'morning',
    communityName: 'Creek Residences',
    unitCode: 'B-1204',
    assigneeName: null,
    rating: null,
    createdAt: '2027-01-08T08:00:00Z',
    events: buildEvents('open'),
    ...fields,
  };
}

/** Returns one event a day from 1 January. */
export function buildEvents(...statuses: TicketStatus[]): TicketEvent[] {
  return statuses.map((status, index) => ({
    id: `event-${index}`,
    status,
    reason: '',
    actorName: 'Omar Saleh',
    createdAt: `2027-01-0${index + 1}`,
  }));
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: 'message',
    authorId: 'user-omar',
    authorName: 'Omar Saleh',
    body: 'The part has arrived.',
    createdAt: '2027-01-11T07:00:00Z',
    ...fields,
  };
}
