import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import type { TicketSummary } from '@/api/generated';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { getTicketLocation, NO_HOME_STATE } from '@/components/tickets/ticket';
import { TicketCard } from '@/components/tickets/ticket-card';
import { useTicketDraft } from '@/components/tickets/use-ticket-draft';
import { Banner } from '@/components/ui/banner';
import { RoundButton } from '@/components/ui/round-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { StateViewProps } from '@/components/ui/state-view';
import { useCurrentUser } from '@/providers/user-context';
import { useLeases } from '@/queries/use-leases';
import { useTickets } from '@/queries/use-tickets';
import { hasDraftContent } from '@/stores/ticket-draft-store';
import { getFirstName, joinParts } from '@/utils/text';

function openTicketForm() {
  router.push('/requests/new');
}

const VIEW_OPTIONS = [
  { value: false, label: 'Open' },
  { value: true, label: 'Past' },
];

const NO_OPEN_TICKETS_STATE: StateViewProps = {
  icon: Wrench,
  title: 'Nothing to fix',
  message: "If something breaks at home or around the community, tell us and we'll sort it out.",
  action: { label: 'Report a problem', onPress: openTicketForm },
};

const NO_PAST_TICKETS_STATE: StateViewProps = {
  icon: Archive,
  title: 'No past requests',
  message: 'Requests move here once they are closed or cancelled.',
};

export function TicketsScreen() {
  const [isFinished, setIsFinished] = useState(false);
  const query = useTickets({ isFinished });
  const { role } = useCurrentUser();
  const leases = useLeases({ status: 'active' }).data;
  const hasHome = leases ? leases.count > 0 : role === 'resident';
  const draft = useTicketDraft();
  const emptyState = isFinished ? NO_PAST_TICKETS_STATE : NO_OPEN_TICKETS_STATE;

  return (
    <Screen
      title="Requests"
      query={query}
      action={
        hasHome && (
          <RoundButton icon={Plus} label="New request" variant="primary" onPress={openTicketForm} />
        )
      }
      toolbar={
        <>
          <SegmentedControl options={VIEW_OPTIONS} value={isFinished} onChange={setIsFinished} />
          {hasHome && draft && hasDraftContent(draft.values) && (
            <Banner
              icon={PencilLine}
              message="You have an unsent request."
              action={{ label: 'Continue', onPress: openTicketForm }}
            />
          )}
        </>
      }
    >
      <PagedList
        key={String(isFinished)}
        query={query}
        subject="your requests"
        empty={hasHome ? emptyState : NO_HOME_STATE}
        renderRow={(ticket) => (
          <TicketCard
            ticket={ticket}
            caption={joinParts(`Request ${ticket.reference}`, getTicketLocation(ticket))}
            note={describeProgress(ticket)}
            onPress={() => router.push(`/requests/${ticket.id}`)}
          />
        )}
      />
    </Screen>
  );
}

function describeProgress({ status, assigneeName, rating }: TicketSummary): string {
  switch (status) {
    case 'open':
      return 'Waiting for the team';
    case 'assigned':
    case 'in_progress':
      return `With ${assigneeName ? getFirstName(assigneeName) : 'the team'}`;
    case 'resolved':
      return 'Tell us how we did';
    case 'closed':
      return `You rated it ${rating} out of 5`;
    case 'cancelled':
      return 'No further action';
  }
}
