import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useScrollEndPadding } from '@/components/layout/insets';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { colors, SCREEN_PADDING, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-status';

/** A screen's padded, scrolling body. With `query`, pulling down refetches it. */
export function ScrollContent({ query, children }: { query?: ScreenQuery; children: ReactNode }) {
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(query);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** Spins only for a pull, not for a background refetch. */
export function useRefreshControl(query: ScreenQuery | undefined) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  const refresh = async () => {
    setIsRefreshing(true);
    // Offline, a refetch would wait for the connection.
    if (isOnline) await query.refetch();
    setIsRefreshing(false);
  };
  return <RefreshControl refreshing={isRefreshing} colors={[colors.success]} onRefresh={refresh} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_PADDING },
});
