import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/layout/connection-banner';
import { FocusedStatusBar } from '@/components/layout/focused-status-bar';
import { Footer } from '@/components/layout/footer';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { IsTabScreenContext } from '@/components/layout/tab-screen-context';
import { TitleBar } from '@/components/layout/title-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, SCREEN_PADDING, sizes, spacing } from '@/constants/theme';

export interface ScreenProps {
  title: string;
  /** Replaces the back button of an inner screen. Null removes it. */
  leading?: ReactNode;
  /** Round buttons at the end of the title bar. */
  action?: ReactNode;
  /** Segments, chips or a search box that stay under the title. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** The query whose age and refresh failure the connection banner reports. */
  query?: ScreenQuery;
  children: ReactNode;
}

/** A tab screen gets a large title, and an inner screen a back button and a centred title. */
export function Screen({ title, leading, action, toolbar, footer, query, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTabScreen = use(IsTabScreenContext);
  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        {isTabScreen ? (
          <Row style={styles.tabTitleBar}>
            <Text variant="title" role="heading" style={styles.flexible}>
              {title}
            </Text>
            {action}
          </Row>
        ) : (
          <TitleBar leading={leading} action={action}>
            <Text variant="heading" role="heading" numberOfLines={1} isCentered>
              {title}
            </Text>
          </TitleBar>
        )}
        <ConnectionBanner query={query} />
        {toolbar}
      </View>
      <View style={styles.flexible}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
  tabTitleBar: { minHeight: sizes.touchTarget },
  flexible: { flex: 1 },
});
