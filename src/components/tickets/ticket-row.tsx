import { router } from 'expo-router';

import type { TicketSummary } from '@/api/generated';
import { TICKET_CATEGORIES, TICKET_STATUSES } from '@/components/tickets/ticket';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';

/** One of the resident's tickets, as a row of a `CardList`. */
export function TicketRow({ ticket }: { ticket: TicketSummary }) {
  const { label, icon, tone } = TICKET_CATEGORIES[ticket.category];
  const status = TICKET_STATUSES[ticket.status];
  return (
    <ListRow
      title={label}
      subtitle={ticket.description}
      subtitleLineCount={1}
      icon={icon}
      tone={tone}
      trailing={<Pill {...status} />}
      trailingLabel={status.label}
      hasChevron={false}
      onPress={() => router.push(`/requests/${ticket.id}`)}
    />
  );
}
