import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag while zoomed. */
export function Zoomable({ isZoomed, onZoomChange, children }: ZoomableProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const settleScale = (targetScale: number) => {
    'worklet';
    scale.set(withTiming(targetScale));
    if (targetScale === 1) {
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    }
    scheduleOnRN(onZoomChange, targetScale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleScale(scale.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => settleScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    });
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, drag)} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={transform}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
