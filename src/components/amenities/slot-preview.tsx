import { StyleSheet, View } from 'react-native';

import type { PreviewSlotsParams } from '@/api/generated';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';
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
            <Grid columnCount={2} gap="sm">
              {slots.map(({ start, end }) => (
                <View key={start} style={styles.slot}>
                  <Text variant="caption" weight="semibold" isCentered>
                    {formatTimeRange(start, end)}
                  </Text>
                </View>
              ))}
            </Grid>
          </Card>
        )
      }
    </InlineQueryState>
  );
}

const styles = StyleSheet.create({
  slot: { paddingVertical: spacing.sm, borderRadius: radius.control, backgroundColor: colors.card },
});
