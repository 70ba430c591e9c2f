import { StyleSheet } from 'react-native';

import { HorizontalStrip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, spacing } from '@/constants/theme';
import { formatDay, getToday, toDubaiTime } from '@/utils/dates';

export const DAY_TILE_HEIGHT = 60;

interface DayStripProps {
  dates: string[];
  value: string | undefined;
  onChange: (date: string) => void;
}

export function DayStrip({ dates, value, onChange }: DayStripProps) {
  return (
    <HorizontalStrip>
      <Row role="radiogroup" aria-label="Day">
        {dates.map((date) => {
          const day = toDubaiTime(date);
          const isSelected = date === value;
          return (
            <Touchable
              key={date}
              role="radio"
              label={formatDay(date)}
              aria-checked={isSelected}
              style={[styles.tile, isSelected && styles.selected]}
              onPress={() => onChange(date)}
            >
              <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'}>
                {date === getToday() ? 'Today' : day.format('ddd')}
              </Text>
              <Text variant="heading" color={isSelected ? 'textOnDark' : 'text'}>
                {day.format(day.date() === 1 ? 'D MMM' : 'D')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </HorizontalStrip>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    minHeight: DAY_TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.slate, backgroundColor: colors.slate },
});
