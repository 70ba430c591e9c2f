import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';

export function MapPin({ label, isSelected }: { label?: string; isSelected?: boolean }) {
  if (!label) return <View style={[styles.pin, styles.dot]} />;
  return (
    <View style={[styles.pin, styles.labelled, isSelected && styles.selected]}>
      <Text
        variant="small"
        weight="bold"
        color={isSelected ? 'slate' : 'textOnDark'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.slate,
  },
  dot: { width: 24, height: 24 },
  labelled: { paddingHorizontal: spacing.md, paddingVertical: 9 },
  selected: { backgroundColor: colors.primary },
});
