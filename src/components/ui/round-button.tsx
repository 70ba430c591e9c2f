import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, sizes, spacing } from '@/constants/theme';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'onDark';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled,
}: RoundButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <Icon icon={icon} size="large" color={variant === 'onDark' ? 'textOnDark' : 'slate'} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="slate">
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.primary },
  onDark: { backgroundColor: colors.fillOnDark },
  disabled: { backgroundColor: colors.fill, opacity: 0.6 },
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
