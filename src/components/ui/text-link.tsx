import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, sizes, spacing } from '@/constants/theme';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** What a screen reader says, when `label` needs its context. */
  accessibilityLabel?: string;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'success',
  isDisabled,
}: TextLinkProps) {
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={isDisabled}
      style={styles.link}
      onPress={() => onPress()}
    >
      <Text variant="small" weight="semibold" color={isDisabled ? 'textSecondary' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target that takes one line of the layout.
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
