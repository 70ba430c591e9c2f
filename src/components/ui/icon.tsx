import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, colors, iconSizes } from '@/constants/theme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 'medium', color = 'slate', isFilled }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={iconSizes[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
