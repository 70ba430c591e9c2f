import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/layout/connection-banner';
import { FocusedStatusBar } from '@/components/layout/focused-status-bar';
import type { ScreenProps } from '@/components/layout/screen';
import { Gradient } from '@/components/ui/gradient';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radius, SCREEN_PADDING, spacing } from '@/constants/theme';

interface SlateScreenProps extends Omit<ScreenProps, 'leading' | 'footer'> {
  subtitle: ReactNode;
}

/** The slate header under a rounded panel, for Home and Queue. */
export function SlateScreen({
  title,
  subtitle,
  action,
  toolbar,
  query,
  children,
}: SlateScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <Gradient name="header" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <Column isFlexible align="flex-start">
          <Text variant="title" role="heading" color="textOnDark" numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="small" color="textOnDarkSecondary">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </Column>
        {action}
      </Gradient>
      <View style={styles.panel}>
        <View style={styles.toolbar}>
          <ConnectionBanner query={query} />
          {toolbar}
          {/* Turns the gap into a bottom margin only when there is something above it. */}
          <View />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.xl + radius.panel,
  },
  panel: {
    flex: 1,
    marginTop: -radius.panel,
    paddingTop: spacing.xl,
    overflow: 'hidden',
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
    backgroundColor: colors.canvas,
  },
  toolbar: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
});
