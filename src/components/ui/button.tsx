import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, colors, radius, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-status';

const VARIANTS = {
  primary: { text: 'slate', background: 'primary', border: 'primary' },
  secondary: { text: 'slate', background: 'card', border: 'border' },
  dark: { text: 'textOnDark', background: 'slate', border: 'slate' },
  danger: { text: 'danger', background: 'dangerTint', border: 'dangerTint' },
  disabled: { text: 'textSecondary', background: 'fill', border: 'fill' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
  style,
}: ButtonProps) {
  const { text, background, border } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isFlexible && styles.flexible,
        style,
      ]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon icon={icon} color={text} />}
      <Text weight="bold" color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that writes to the server, and so is disabled offline. */
export function WriteButton({ isDisabled, ...props }: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button isDisabled={isDisabled || !isOnline} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  primaryPressed: { backgroundColor: colors.primaryPressed },
});
