import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import { Text } from '@/components/ui/text';
import { radius, sizes } from '@/constants/theme';
import { getInitials } from '@/utils/text';

const SIZES = {
  small: { diameter: 32, variant: 'caption' },
  medium: { diameter: sizes.touchTarget, variant: 'small' },
  large: { diameter: 56, variant: 'heading' },
} as const;

export function Avatar({ name, size = 'medium' }: { name: string; size?: keyof typeof SIZES }) {
  const { diameter, variant } = SIZES[size];
  return (
    <Gradient
      aria-hidden
      name="highlight"
      style={[styles.avatar, { width: diameter, height: diameter }]}
    >
      <Text variant={variant} weight="bold" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
