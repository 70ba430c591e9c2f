import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { type ColorName, spacing } from '@/constants/theme';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Removes the padding, for a row in a `Card` rather than a `CardList`. */
  isCompact?: boolean;
}

export function DetailRow({ label, value, valueColor, isCompact }: DetailRowProps) {
  return (
    <View accessible style={[styles.row, !isCompact && styles.padded]}>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant="small" weight="semibold" color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  padded: { paddingVertical: spacing.md },
  value: { flexGrow: 1, textAlign: 'right' },
});
