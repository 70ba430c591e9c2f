import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { controlStyles } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({ label, value, onChange, min, max }: StepperProps) {
  return (
    <View style={[controlStyles.box, styles.stepper]}>
      <Touchable
        label={`Decrease ${label}`}
        disabled={value <= min}
        style={styles.button}
        onPress={() => onChange(value - 1)}
      >
        <Icon icon={Minus} color={value <= min ? 'border' : 'slate'} />
      </Touchable>
      <Text weight="bold" aria-live="polite">
        {value}
      </Text>
      <Touchable
        label={`Increase ${label}`}
        disabled={value >= max}
        style={styles.button}
        onPress={() => onChange(value + 1)}
      >
        <Icon icon={Plus} color={value >= max ? 'border' : 'slate'} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 0,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
