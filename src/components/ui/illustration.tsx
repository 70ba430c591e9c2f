import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { colors, gradients, radius, shadows } from '@/constants/theme';

const MIN_REGULAR_HEIGHT = 640;

const VARIANTS = {
  info: gradients.highlight,
  accent: gradients.highlight,
  success: gradients.success,
  danger: gradients.error,
  warning: gradients.error,
};

export type IllustrationTone = keyof typeof VARIANTS;

export function Illustration({
  icon,
  tone = 'info',
}: {
  icon: LucideIcon;
  tone?: IllustrationTone;
}) {
  const gradientId = useId();
  // A short phone needs the room for the text and the action.
  const scale = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? 0.7 : 1;
  const [startColor, endColor] = VARIANTS[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={200 * scale} height={150 * scale} viewBox="0 14 200 150">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Circle cx={170} cy={30} r={14} fill={colors.sun} />
        <Path d="M2 160V92h38v68zM160 160v-38h38v38z" fill={colors.divider} />
        <Path d="M12 104h12v14H12zM12 128h12v14H12zM176 132h12v14h-12z" fill={colors.card} />
        <Path d="M32 160V84c0-36 30-52 68-68 38 16 68 32 68 68v76z" fill={`url(#${gradientId})`} />
        <Rect y={159} width={200} height={3} rx={1.5} fill={colors.border} />
      </Svg>
      <View style={[styles.badge, { top: 48 * scale, width: 72 * scale, height: 72 * scale }]}>
        <Icon icon={icon} size="illustration" color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', alignItems: 'center' },
  badge: {
    position: 'absolute',

    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
