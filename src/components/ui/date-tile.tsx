import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radius, spacing, type Tone, tones } from '@/constants/theme';
import { toDubaiTime } from '@/utils/dates';

export function DateTile({ date, tone = 'success' }: { date: string; tone?: Tone }) {
  const { foreground, background } = tones[tone];
  const time = toDubaiTime(date);
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="bold" color={foreground}>
        {time.format('MMM').toUpperCase()}
      </Text>
      <Text variant="heading" color={foreground}>
        {time.format('D')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 56,
    paddingTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
