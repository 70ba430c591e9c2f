import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { Ticket } from '@/api/generated';
import {
  buildTimelineSteps,
  getEventLabel,
  type TimelineStep,
} from '@/components/tickets/timeline-steps';
import { Banner } from '@/components/ui/banner';
import { CardList, PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDateTime, formatShortDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

const MARKER_SIZE = 24;

/** The ticket's progress, which opens its full history, and the reason for a cancellation. */
export function TicketTimeline({ ticket }: { ticket: Ticket }) {
  const historySheet = useDisclosure();
  const steps = buildTimelineSteps(ticket);
  const reachedLabels = steps.filter(isReached).map((step) => step.label);
  const reason = ticket.events.at(-1)?.reason;

  return (
    <>
      <PressableCard
        label={`Progress: ${reachedLabels.join(', ')}. Show history`}
        style={styles.card}
        onPress={historySheet.open}
      >
        <View style={styles.steps}>
          {steps.map((step, index) => (
            <Step key={step.label} step={step} isFirst={index === 0} nextStep={steps[index + 1]} />
          ))}
        </View>
      </PressableCard>
      {reason ? <Banner title="Why it was cancelled:" message={reason} /> : null}
      <Sheet {...historySheet.sheetProps} title="History">
        {ticket.events.length === 0 ? (
          <Text color="textSecondary">{"The history hasn't loaded yet."}</Text>
        ) : (
          <CardList>
            {ticket.events.map((event, index) => (
              <ListRow
                key={event.id}
                title={getEventLabel(event.status, index)}
                subtitle={joinParts(event.actorName, formatDateTime(event.createdAt))}
              />
            ))}
          </CardList>
        )}
      </Sheet>
    </>
  );
}

interface StepProps {
  step: TimelineStep;
  isFirst: boolean;
  nextStep: TimelineStep | undefined;
}

function Step({ step, isFirst, nextStep }: StepProps) {
  return (
    <Column isFlexible gap="xs">
      <Row style={styles.track}>
        <View style={[styles.line, !isFirst && getLineStyle(step)]} />
        <View style={[styles.marker, styles[step.state]]}>
          {isReached(step) && (
            <Icon icon={step.state === 'done' ? Check : X} size="small" color="textOnDark" />
          )}
        </View>
        <View style={[styles.line, nextStep && getLineStyle(nextStep)]} />
      </Row>
      <View>
        <Text variant="caption" color={isReached(step) ? 'text' : 'textSecondary'} isCentered>
          {step.label}
        </Text>
        {step.reachedAt && (
          <Text variant="caption" weight="regular" color="textSecondary" isCentered>
            {formatShortDate(step.reachedAt)}
          </Text>
        )}
      </View>
    </Column>
  );
}

function isReached(step: TimelineStep): boolean {
  return step.state !== 'pending';
}

/** Returns the style of the line that leads to `step`. */
function getLineStyle(step: TimelineStep) {
  return step.state === 'done' ? styles.doneLine : styles.pendingLine;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs },
  steps: { flexDirection: 'row' },
  track: { gap: 0 },
  line: { flex: 1, height: 2 },
  doneLine: { backgroundColor: colors.success },
  pendingLine: { backgroundColor: colors.divider },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.success },
  pending: { borderWidth: 2, borderColor: colors.border },
  cancelled: { backgroundColor: colors.textSecondary },
});
