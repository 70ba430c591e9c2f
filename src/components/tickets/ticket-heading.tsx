import type { TicketSummary } from '@/api/generated';
import { TICKET_CATEGORIES, TICKET_STATUSES } from '@/components/tickets/ticket';
import { IconTile } from '@/components/ui/icon-tile';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

/** The category and status that head a ticket's card. */
export function TicketHeading({ ticket, caption }: { ticket: TicketSummary; caption: string }) {
  const { label, icon, tone } = TICKET_CATEGORIES[ticket.category];
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Row justify="space-between">
          <Text weight="semibold">{label}</Text>
          <Pill {...TICKET_STATUSES[ticket.status]} />
        </Row>
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
