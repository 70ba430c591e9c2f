import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/layout/insets';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  ANIMATION_DURATION_MS,
  colors,
  radius,
  SCREEN_PADDING,
  sizes,
  spacing,
} from '@/constants/theme';

const ENTRY_OFFSET = 160;
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetControls {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControls {
  title: string;
  subtitle?: string;
  /** Shown above a centred title. */
  illustration?: ReactNode;
  /** Stays in view while `children` scroll. */
  toolbar?: ReactNode;
  children?: ReactNode;
  /** A virtualised list, in place of `children`. */
  list?: ReactNode;
  footer?: ReactNode;
  /** Keeps the sheet open during a request, so that a failure has somewhere to show. */
  isLocked?: boolean;
  /** Called once the sheet has gone. iOS cannot present another sheet or a picker before that. */
  onDismissed?: () => void;
}

export function Sheet({ isOpen, isLocked, onClose, onDismissed, ...props }: SheetProps) {
  useAndroidDismissal(isOpen, onDismissed);

  function requestClose() {
    if (!isLocked) onClose();
  }

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={requestClose}
      onDismiss={onDismissed}
    >
      <SheetPanel {...props} onClose={requestClose} />
    </Modal>
  );
}

/** `Modal` does not call `onDismiss` on Android. */
function useAndroidDismissal(isOpen: boolean, onDismissed: (() => void) | undefined) {
  const wasOpen = useRef(isOpen);
  const reportDismissal = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) reportDismissal();
    wasOpen.current = isOpen;
  }, [isOpen]);
}

function SheetPanel({
  title,
  subtitle,
  illustration,
  toolbar,
  children,
  list,
  footer,
  onClose,
}: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });
  const isCentered = illustration !== undefined;

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - paddingBottom}
        style={styles.positioner}
      >
        <Pressable
          role="button"
          aria-label="Close"
          style={[
            styles.closeArea,
            { minHeight: Math.max(insets.top + spacing.sm, sizes.touchTarget) },
          ]}
          onPress={onClose}
        />
        <Animated.View style={[styles.panel, { paddingBottom }, slide]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {illustration}
              <Column gap="xs">
                <Text
                  role="heading"
                  variant={isCentered ? 'title' : 'heading'}
                  isCentered={isCentered}
                >
                  {title}
                </Text>
                {subtitle && (
                  <Text color="textSecondary" isCentered={isCentered}>
                    {subtitle}
                  </Text>
                )}
              </Column>
              {toolbar}
            </View>
          </GestureDetector>
          {children && (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {list}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backdrop },
  positioner: { flex: 1 },
  closeArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm },
});
