import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/layout/connection-banner';
import { FocusedStatusBar } from '@/components/layout/focused-status-bar';
import { Footer } from '@/components/layout/footer';
import { useScrollEndPadding } from '@/components/layout/insets';
import type { ScreenProps } from '@/components/layout/screen';
import { useRefreshControl } from '@/components/layout/scroll-content';
import { TitleBar } from '@/components/layout/title-bar';
import { Gradient } from '@/components/ui/gradient';
import { Text } from '@/components/ui/text';
import {
  ANIMATION_DURATION_MS,
  colors,
  radius,
  SCREEN_PADDING,
  sizes,
  spacing,
} from '@/constants/theme';

interface PhotoScreenProps extends Omit<ScreenProps, 'toolbar'> {
  /** Fills the area behind the title bar. The panel covers its bottom `radius.panel` points. */
  hero: ReactNode;
  /** The hero's share of the window's height. */
  heroRatio?: number;
}

/** A photo under a rounded panel. The title bar fades in when the photo has scrolled away. */
export function PhotoScreen({
  title,
  hero,
  heroRatio = 0.34,
  leading,
  action,
  footer,
  query,
  children,
}: PhotoScreenProps) {
  const insets = useSafeAreaInsets();
  const heroHeight = Math.round(useWindowDimensions().height * heroRatio);
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(query);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const titleBarHeight = insets.top + sizes.touchTarget + 2 * spacing.sm;
  const collapseOffset = heroHeight - radius.panel - titleBarHeight;
  const fade = {
    opacity: isCollapsed ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: ANIMATION_DURATION_MS,
  } as const;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style={isCollapsed ? 'dark' : 'light'} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        refreshControl={refreshControl}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        <View style={{ height: heroHeight }}>{hero}</View>
        <View style={[styles.panel, { paddingBottom }]}>
          <ConnectionBanner query={query} />
          {children}
        </View>
      </ScrollView>
      <View style={[styles.titleBar, { paddingTop: insets.top + spacing.sm }]}>
        <Gradient name="scrim" isVertical style={styles.backdrop} />
        <Animated.View style={[styles.backdrop, styles.solidBackdrop, fade]} />
        <TitleBar leading={leading} action={action}>
          <Animated.View aria-hidden style={fade}>
            <Text variant="heading" numberOfLines={1} isCentered>
              {isCollapsed ? title : ''}
            </Text>
          </Animated.View>
        </TitleBar>
      </View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  panel: {
    gap: spacing.lg,
    marginTop: -radius.panel,
    padding: SCREEN_PADDING,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
    backgroundColor: colors.canvas,
  },
  titleBar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  solidBackdrop: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.canvas,
  },
});
