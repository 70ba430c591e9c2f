import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMediaSource } from '@/components/media/photo';
import { Zoomable } from '@/components/media/zoomable';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { ANIMATION_DURATION_MS, colors, SCREEN_PADDING, spacing } from '@/constants/theme';

interface PhotoViewerProps {
  fileKeys: readonly string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows photos full screen, with swiping and zoom, while it is mounted. */
export function PhotoViewer({ fileKeys, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const buildSource = useMediaSource();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <FlatList
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          data={fileKeys}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, pageIndex) => ({
            length: width,
            offset: width * pageIndex,
            index: pageIndex,
          })}
          renderItem={({ item: fileKey, index: pageIndex }) => (
            <Zoomable isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              {/* The thumbnail is usually cached, so it shows offline and while the original loads. */}
              <Image
                accessible={false}
                accessibilityLabel=""
                source={buildSource(fileKey, true)}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
              <Image
                accessibilityLabel={`Photo ${pageIndex + 1}`}
                source={buildSource(fileKey, false)}
                contentFit="contain"
                allowDownscaling={false}
                transition={ANIMATION_DURATION_MS}
                style={{ width, height }}
              />
            </Zoomable>
          )}
          onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        />
        <View style={[styles.titleBar, { top: insets.top + spacing.sm }]}>
          <Row justify="space-between">
            <RoundButton icon={X} label="Close" onPress={onClose} />
            {fileKeys.length > 1 && (
              <Text weight="semibold" color="textOnDark">
                {index + 1} / {fileKeys.length}
              </Text>
            )}
          </Row>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  titleBar: { position: 'absolute', start: SCREEN_PADDING, end: SCREEN_PADDING },
});
