import { useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, radius } from '@/constants/theme';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  style: StyleProp<ViewStyle>;
}

/** The pill behind the selected one of `count` equal siblings. */
export function SlidingIndicator({ index, count, style }: SlidingIndicatorProps) {
  const position = useSharedValue(index);
  useEffect(() => {
    position.set(withTiming(index, { duration: ANIMATION_DURATION_MS }));
  }, [index, position]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  return <Animated.View style={[styles.indicator, { width: `${100 / count}%` }, style, slide]} />;
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, start: 0, borderRadius: radius.pill },
});
