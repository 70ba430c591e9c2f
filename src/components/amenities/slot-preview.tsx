import type { PreviewSlotsParams } from '@/api/generated';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useSlotPreview } from '@/queries/use-staff-amenities';
import { formatTimeRange } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

/** The slots that `schedule` gives, as the server calculates them. */
export function SlotPreview({ schedule }: { schedule: PreviewSlotsParams }) {
  const query = useSlotPreview(schedule);
  return (
    <InlineQueryState query={query} subject="the preview" skeleton={<SkeletonBlock height={120} />}>
      {(slots) =>
        slots.length === 0 ? (
          <Banner tone="warning" message="These hours are too short for a slot of this length." />
        ) : (
          <Card gradient="highlight">
            <Text weight="semibold" aria-live="polite">
              {formatCount(slots.length, 'slot')} a day
            </Text>
            <Row isWrapping>
              {slots.map(({ start, end }) => (
                <Pill key={start} label={formatTimeRange(start, end)} tone="plain" />
              ))}
            </Row>
          </Card>
        )
      }
    </InlineQueryState>
  );
}
