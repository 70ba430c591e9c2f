import Camera from 'lucide-react-native/icons/camera';

import type { TicketSummary } from '@/api/generated';
import { TICKET_CATEGORIES, TICKET_STATUSES } from '@/components/tickets/ticket';
import { TicketHeading } from '@/components/tickets/ticket-heading';
import { Divider, PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatAge } from '@/utils/dates';

interface TicketCardProps {
  ticket: TicketSummary;
  caption: string;
  /** Says who has the ticket or what happens next. */
  note: string;
  onPress: () => void;
}

/** A ticket in the resident's or the staff list. */
export function TicketCard({ ticket, caption, note, onPress }: TicketCardProps) {
  const category = TICKET_CATEGORIES[ticket.category].label;
  const status = TICKET_STATUSES[ticket.status].label;
  return (
    <PressableCard
      label={[category, caption, status, ticket.description, note].join(', ')}
      onPress={onPress}
    >
      <TicketHeading ticket={ticket} caption={caption} />
      <Text numberOfLines={2}>{ticket.description}</Text>
      <Divider />
      <Row gap="md">
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        </Column>
        {ticket.photoKeys.length > 0 && (
          <Row gap="xs">
            <Icon icon={Camera} size="small" color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {ticket.photoKeys.length}
            </Text>
          </Row>
        )}
        <Text variant="caption" color="textSecondary">
          {formatAge(ticket.createdAt)}
        </Text>
      </Row>
    </PressableCard>
  );
}
