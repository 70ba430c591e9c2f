import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isInvalid?: boolean;
}

export function Checkbox({ label, value, onChange, isInvalid }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.box, value && styles.checked, isInvalid && styles.invalid]}>
        {value && <Icon icon={Check} size="small" color="primary" />}
      </View>
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.slate, backgroundColor: colors.slate },
  invalid: { borderColor: colors.danger },
});
