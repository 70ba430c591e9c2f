import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, CardList } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { colors, radius, SCREEN_PADDING, sizes, spacing } from '@/constants/theme';

const PULSE_DURATION_MS = 800;

/** Pulses a screen's worth of skeleton shapes. */
export function SkeletonScreen({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.screen, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.control,
}: SkeletonBlockProps) {
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

export function SkeletonLines() {
  return (
    <Column gap="sm">
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock width="45%" height={12} />
    </Column>
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <CardList>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
          <Column isFlexible>
            <SkeletonLines />
          </Column>
        </Row>
      ))}
    </CardList>
  );
}

export function SkeletonPhotoCards({ count = 3 }: { count?: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} isFlush>
      <SkeletonBlock height={150} borderRadius={0} />
      <View style={styles.caption}>
        <SkeletonLines />
      </View>
    </Card>
  ));
}

/** A summary card over a few rows: the shape of most detail screens. */
export function SkeletonDetail() {
  return (
    <>
      <Card>
        <SkeletonLines />
        <SkeletonBlock height={sizes.control} />
      </Card>
      <SkeletonRows count={4} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
  row: { paddingVertical: spacing.md },
  caption: { padding: spacing.lg },
});
