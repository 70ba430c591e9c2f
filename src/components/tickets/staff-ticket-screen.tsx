import { ClosedFooter } from '@/components/conversation/closed-footer';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { QueryScreen } from '@/components/layout/query-state';
import {
  CancelTicketButton,
  StaffTicketControls,
} from '@/components/tickets/staff-ticket-controls';
import { describeFinishedTicket, isFinished } from '@/components/tickets/ticket';
import { TicketDetails } from '@/components/tickets/ticket-details';
import { TicketTimeline } from '@/components/tickets/ticket-timeline';
import { PersonCard } from '@/components/ui/person-card';
import { useRouteId } from '@/hooks/use-route-id';
import { useStaffTicket, useStaffTicketConversation } from '@/queries/use-staff-tickets';

export function StaffTicketScreen() {
  const id = useRouteId();
  const query = useStaffTicket(id);
  const conversation = useStaffTicketConversation(id);

  return (
    <QueryScreen title="Ticket" query={query} subject="this ticket">
      {(ticket) => (
        <ConversationScreen
          title={`Ticket ${ticket.reference}`}
          action={<CancelTicketButton ticket={ticket} />}
          query={query}
          conversation={conversation}
          emptyMessage={isFinished(ticket) ? undefined : 'The resident sees what you write here.'}
          closedFooter={
            isFinished(ticket) && <ClosedFooter message={describeFinishedTicket(ticket)} />
          }
        >
          <TicketDetails ticket={ticket} />
          <StaffTicketControls ticket={ticket} />
          <PersonCard person={ticket.user} caption={ticket.communityName} />
          <TicketTimeline ticket={ticket} />
        </ConversationScreen>
      )}
    </QueryScreen>
  );
}
