import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { useScrollEndPadding } from '@/components/layout/insets';
import { type QueryFallbackProps, QueryState } from '@/components/layout/query-state';
import { useRefreshControl } from '@/components/layout/scroll-content';
import { Banner } from '@/components/ui/banner';
import { CardListItem } from '@/components/ui/card';
import { SkeletonRows } from '@/components/ui/skeleton';
import { StateView, type StateViewProps } from '@/components/ui/state-view';
import { colors, SCREEN_PADDING, spacing } from '@/constants/theme';
import type { PagedQuery, Row } from '@/queries/paging';

interface PagedListProps<Item> extends QueryFallbackProps {
  query: PagedQuery<Item>;
  renderRow: (row: Item, index: number, rows: Item[]) => ReactElement;
  /** Null when `header` is content enough for a list with no rows. */
  empty: StateViewProps | null;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Follows the last row of the last page. */
  footer?: ReactNode;
  /** Draws the rows as one card with dividers, instead of spacing them apart. */
  isGrouped?: boolean;
}

/** A virtualised list with paging, pull to refresh and every state. */
export function PagedList<Item extends Row>({
  query,
  renderRow,
  empty,
  header,
  footer,
  isGrouped,
  skeleton = <SkeletonRows />,
  ...fallbackProps
}: PagedListProps<Item>) {
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderItem(row: Item, index: number, rows: Item[]) {
    const content = renderRow(row, index, rows);
    if (!isGrouped) return <View style={styles.spaced}>{content}</View>;
    return (
      <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
        {content}
      </CardListItem>
    );
  }

  return (
    <QueryState query={query} skeleton={skeleton} {...fallbackProps}>
      {({ rows }) => (
        <FlatList
          data={rows}
          tabIndex={0}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => renderItem(item, index, rows)}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              {/* Turns the gap into a bottom margin only when the header renders something. */}
              <View />
            </View>
          }
          ListEmptyComponent={empty && <StateView {...empty} />}
          ListFooterComponent={
            footer && !query.hasNextPage ? (
              <View style={styles.footer}>{footer}</View>
            ) : (
              <NextPageStatus query={query} />
            )
          }
          onEndReached={loadNextPage}
        />
      )}
    </QueryState>
  );
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.success} style={styles.status} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.status}>
      <Banner
        tone="warning"
        message="We couldn't load more."
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  header: { gap: spacing.md },
  footer: { marginTop: spacing.md },
  spaced: { paddingBottom: spacing.md },
  status: { marginVertical: spacing.md },
});
