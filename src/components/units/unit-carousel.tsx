import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';

import { Photo } from '@/components/media/photo';
import { PhotoViewer } from '@/components/media/photo-viewer';
import { Pill } from '@/components/ui/pill';
import { Touchable } from '@/components/ui/touchable';
import { radius, SCREEN_PADDING, sizes, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';

// A drag within this distance is left to the screen's vertical scroll, or counts as a tap.
const DRAG_THRESHOLD = 10;

export function UnitCarousel({ photoKeys }: { photoKeys: string[] }) {
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const viewer = useDisclosure();
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(viewer.open);

  if (photoKeys.length === 0) return <Photo fallbackIcon={House} style={styles.fill} />;
  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Carousel
            data={photoKeys}
            loop={false}
            itemSize={width}
            renderWindowSize={3}
            style={styles.fill}
            renderItem={({ item }) => <Photo fileKey={item} isFullSize style={styles.fill} />}
            onConfigurePanGesture={(pan) => pan.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])}
            onSnapToItem={setIndex}
          />
        </View>
      </GestureDetector>
      <Touchable
        label={`View photos, ${index + 1} of ${photoKeys.length}`}
        style={styles.counter}
        onPress={viewer.open}
      >
        <Pill label={`${index + 1} / ${photoKeys.length}`} tone="plain" />
      </Touchable>
      {viewer.isOpen && (
        <PhotoViewer fileKeys={photoKeys} initialIndex={index} onClose={viewer.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: {
    position: 'absolute',
    end: SCREEN_PADDING,
    bottom: radius.panel + spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
