import type { Ticket, TicketStatus } from '@/api/generated';
import { TICKET_STATUSES } from '@/components/tickets/ticket';

export interface TimelineStep {
  label: string;
  state: 'done' | 'pending' | 'cancelled';
  /** Undefined for a step that is pending or was skipped. */
  reachedAt?: string;
}

type TicketProgress = Pick<Ticket, 'status' | 'events'>;

const STEP_STATUSES: TicketStatus[] = ['open', 'assigned', 'in_progress', 'resolved'];

/** Returns the steps since the ticket was last `open`, because "Not fixed" starts them again. */
export function buildTimelineSteps({ status, events }: TicketProgress): TimelineStep[] {
  const lastOpenIndex = Math.max(0, events.map((event) => event.status).lastIndexOf('open'));
  const currentEvents = events.slice(lastOpenIndex);

  function buildStep(stepStatus: TicketStatus, state: TimelineStep['state']): TimelineStep {
    return {
      label: getEventLabel(stepStatus, lastOpenIndex),
      state,
      reachedAt: currentEvents.find((event) => event.status === stepStatus)?.createdAt,
    };
  }

  if (status === 'cancelled') {
    const reachedStatuses = STEP_STATUSES.filter(
      (step) => step === 'open' || currentEvents.some((event) => event.status === step),
    );
    return [...reachedStatuses.map((step) => buildStep(step, 'done')), buildStep(status, status)];
  }
  const reachedIndex = STEP_STATUSES.indexOf(status === 'closed' ? 'resolved' : status);
  return STEP_STATUSES.map((step, index) =>
    buildStep(step, index <= reachedIndex ? 'done' : 'pending'),
  );
}

/** `eventIndex` tells a ticket's first `open` event from a later one. */
export function getEventLabel(status: TicketStatus, eventIndex: number): string {
  if (status !== 'open') return TICKET_STATUSES[status].label;
  return eventIndex === 0 ? 'Sent' : 'Reopened';
}
