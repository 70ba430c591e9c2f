import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { type GradientName, gradients } from '@/constants/theme';

interface GradientProps extends ViewProps {
  name: GradientName;
  isVertical?: boolean;
}

export function Gradient({ name, isVertical, ...props }: GradientProps) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: isVertical ? 0 : 1, y: 1 }}
      {...props}
    />
  );
}
