import { StyleSheet } from 'react-native';

import type { SlotAvailability, SlotStatus } from '@/api/generated';
import { Grid } from '@/components/ui/grid';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, colors, radius, spacing } from '@/constants/theme';
import { formatTime } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

const COLUMN_COUNT = 3;
const TILE_HEIGHT = 54;

interface Appearance {
  label: string;
  timeColor: ColorName;
  labelColor: ColorName;
  background: ColorName;
  border: ColorName;
}

const UNAVAILABLE_COLORS = {
  timeColor: 'textSecondary',
  labelColor: 'textSecondary',
  background: 'fill',
  border: 'fill',
} as const;

const APPEARANCES: Record<SlotStatus | 'selected', Appearance> = {
  available: {
    label: 'Free',
    timeColor: 'text',
    labelColor: 'textSecondary',
    background: 'card',
    border: 'border',
  },
  selected: {
    label: 'Selected',
    timeColor: 'textOnDark',
    labelColor: 'primary',
    background: 'slate',
    border: 'slate',
  },
  booked: {
    label: 'Yours',
    timeColor: 'success',
    labelColor: 'success',
    background: 'successTint',
    border: 'primary',
  },
  full: { label: 'Full', ...UNAVAILABLE_COLORS },
  closed: { label: 'Closed', ...UNAVAILABLE_COLORS },
};

interface SlotGridProps {
  slots: SlotAvailability[];
  capacity: number;
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
}

export function SlotGrid({ slots, capacity, selectedStart, onSelect }: SlotGridProps) {
  return (
    <Grid columnCount={COLUMN_COUNT} gap="sm">
      {slots.map((slot) => {
        const isSelected = slot.start === selectedStart;
        const appearance = APPEARANCES[isSelected ? 'selected' : slot.status];
        const availability = describeAvailability(slot, capacity);
        return (
          <Touchable
            key={slot.start}
            role="radio"
            label={`${formatTime(slot.start)}, ${availability}`}
            aria-checked={isSelected}
            disabled={slot.status !== 'available'}
            style={[
              styles.tile,
              {
                backgroundColor: colors[appearance.background],
                borderColor: colors[appearance.border],
              },
            ]}
            onPress={() => onSelect(slot.start)}
          >
            <Text variant="small" weight="semibold" color={appearance.timeColor} isCentered>
              {formatTime(slot.start)}
            </Text>
            <Text variant="caption" color={appearance.labelColor} isCentered>
              {isSelected ? appearance.label : availability}
            </Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}

export function SlotGridSkeleton() {
  return (
    <Grid columnCount={COLUMN_COUNT} gap="sm">
      {Array.from({ length: 9 }, (_, index) => (
        <SkeletonBlock key={index} height={TILE_HEIGHT} />
      ))}
    </Grid>
  );
}

function describeAvailability(slot: SlotAvailability, capacity: number): string {
  const showsCount = slot.status === 'available' && capacity > 1;
  return showsCount
    ? `${formatNumber(slot.remainingCapacity)} left`
    : APPEARANCES[slot.status].label;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
