import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import { colors, radius } from '@/constants/theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Gradient name="progress" style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.pill },
});
