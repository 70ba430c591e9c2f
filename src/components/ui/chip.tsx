import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, SCREEN_PADDING, sizes, spacing } from '@/constants/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** "radio" is one of several choices, "checkbox" toggles, and "button" opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'radio',
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'textOnDark' : 'slate';
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size="small" color={color} />}
        {label ? (
          <Text variant="small" weight="semibold" color={color} numberOfLines={1}>
            {label}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Scrolls its children horizontally, to the edges of a padded screen. */
export function HorizontalStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.control,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.slate, backgroundColor: colors.slate },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  stripContent: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
