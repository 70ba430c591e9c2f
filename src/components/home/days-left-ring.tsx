import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

const DIAMETER = 76;
const STROKE_WIDTH = 7;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface DaysLeftRingProps {
  daysLeft: number;
  termDayCount: number;
}

/** The arc is the elapsed share of the term. */
export function DaysLeftRing({ daysLeft, termDayCount }: DaysLeftRingProps) {
  const elapsedShare = Math.max(1 - daysLeft / termDayCount, 0);
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={colors.divider} />
          <Circle
            {...CIRCLE}
            stroke={colors.progress}
            strokeLinecap="round"
            strokeDasharray={[elapsedShare * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>
        {daysLeft}
      </Text>
      <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.unit}>
        {daysLeft === 1 ? 'day left' : 'days left'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  arc: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  unit: { marginTop: -5, marginBottom: 4 },
});
