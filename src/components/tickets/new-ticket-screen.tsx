import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { NO_HOME_STATE } from '@/components/tickets/ticket';
import { TicketForm } from '@/components/tickets/ticket-form';
import { useTicketDraft } from '@/components/tickets/use-ticket-draft';
import { StateView } from '@/components/ui/state-view';
import { useLeases } from '@/queries/use-leases';

export function NewTicketScreen() {
  const query = useLeases({ status: 'active' });
  const draft = useTicketDraft();

  return (
    <QueryScreen title="New request" query={query} subject="your home">
      {({ rows: leases }) =>
        draft && leases.length > 0 ? (
          <TicketForm initialDraft={draft} leases={leases} />
        ) : (
          <Screen title="New request" query={query}>
            <ScrollContent>{leases.length === 0 && <StateView {...NO_HOME_STATE} />}</ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
