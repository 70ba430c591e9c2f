import { router } from 'expo-router';

import type { Ticket } from '@/api/generated';
import { ClosedFooter } from '@/components/conversation/closed-footer';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { QueryScreen } from '@/components/layout/query-state';
import { ResolutionPrompt } from '@/components/tickets/resolution-prompt';
import { describeFinishedTicket, isFinished } from '@/components/tickets/ticket';
import { TicketDetails } from '@/components/tickets/ticket-details';
import { TicketTimeline } from '@/components/tickets/ticket-timeline';
import { WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRouteId } from '@/hooks/use-route-id';
import { useCancelTicket, useTicket, useTicketConversation } from '@/queries/use-tickets';
import { showSuccess } from '@/utils/feedback';

export function TicketScreen() {
  const id = useRouteId();
  const query = useTicket(id);
  const conversation = useTicketConversation(id);

  return (
    <QueryScreen title="Request" query={query} subject="this request">
      {(ticket) => (
        <ConversationScreen
          title={`Request ${ticket.reference}`}
          query={query}
          conversation={conversation}
          emptyMessage={
            isFinished(ticket) ? undefined : 'Anything to add? Write to the team below.'
          }
          closedFooter={
            isFinished(ticket) && (
              <ClosedFooter
                message={describeFinishedTicket(ticket)}
                action={{ label: 'New request', onPress: () => router.push('/requests/new') }}
              />
            )
          }
        >
          <ResolutionPrompt ticket={ticket} />
          <TicketDetails ticket={ticket} />
          <TicketTimeline ticket={ticket} />
          <CancelControl ticket={ticket} />
        </ConversationScreen>
      )}
    </QueryScreen>
  );
}

function CancelControl({ ticket }: { ticket: Ticket }) {
  const sheet = useDisclosure();
  const cancellation = useCancelTicket(ticket.id);

  async function cancelTicket() {
    await cancellation.mutateAsync();
    showSuccess('Request cancelled');
  }

  return (
    <>
      {ticket.status === 'open' && (
        <WriteButton label="Cancel request" variant="secondary" onPress={sheet.open} />
      )}
      <ConfirmSheet
        {...sheet.sheetProps}
        title="Cancel this request?"
        message="Nobody will come to look at it. You can send a new request at any time."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={cancelTicket}
      />
    </>
  );
}
