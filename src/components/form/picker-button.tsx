import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { controlStyles } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';

interface PickerButtonProps {
  label: string;
  valueLabel: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a text input and opens a picker. */
export function PickerButton({
  label,
  valueLabel,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={`${label}, ${valueLabel ?? placeholder}`}
      style={[controlStyles.box, styles.button, isInvalid && controlStyles.invalid]}
      onPress={openPicker}
    >
      <Text color={valueLabel ? 'text' : 'textSecondary'}>{valueLabel ?? placeholder}</Text>
      {icon && <Icon icon={icon} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
