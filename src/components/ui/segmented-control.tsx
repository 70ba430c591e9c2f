import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/ui/option';
import { SlidingIndicator } from '@/components/ui/sliding-indicator';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, shadows, sizes, spacing } from '@/constants/theme';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View style={styles.track}>
      <View role="tablist" style={styles.segments}>
        <SlidingIndicator index={selectedIndex} count={options.length} style={styles.indicator} />
        {options.map((option, index) => (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={index === selectedIndex}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="small"
              weight="semibold"
              color={index === selectedIndex ? 'text' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  indicator: {
    top: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
