import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { MessageBubble } from '@/components/conversation/message-bubble';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/constants/theme';
import type { PagedQuery } from '@/queries/paging';
import { countDaysUntil, formatDay, formatRelativeDay, toDubaiTime } from '@/utils/dates';

interface MessageListProps {
  query: PagedQuery<Message>;
  emptyMessage?: string;
}

/** The loaded messages, oldest first, under a heading for each day. */
export function MessageList({ query, emptyMessage }: MessageListProps) {
  return (
    <InlineQueryState query={query} subject="the messages" skeleton={<MessageSkeleton />}>
      {({ rows }) =>
        rows.length > 0 ? (
          <Messages query={query} messages={[...rows].reverse()} />
        ) : (
          emptyMessage && <Note text={emptyMessage} />
        )
      }
    </InlineQueryState>
  );
}

function Messages({ query, messages }: { query: PagedQuery<Message>; messages: Message[] }) {
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Column gap="md" aria-live="polite">
      {query.hasNextPage && (
        <Button
          label="Show earlier messages"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {query.isError && (
        <Banner
          tone="warning"
          message="Some messages didn't load."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {!isSameDay(message, messages[index - 1]) && (
            <Note text={formatMessageDay(message.createdAt)} />
          )}
          <MessageBubble message={message} />
        </Fragment>
      ))}
    </Column>
  );
}

function MessageSkeleton() {
  return (
    <Column gap="md">
      <SkeletonBlock width="70%" height={sizes.control} borderRadius={radius.card} />
      <Column align="flex-end">
        <SkeletonBlock width="50%" height={sizes.control} borderRadius={radius.card} />
      </Column>
    </Column>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" isCentered style={styles.note}>
      {text}
    </Text>
  );
}

function isSameDay(message: Message, otherMessage: Message | undefined): boolean {
  if (!otherMessage) return false;
  return toDubaiTime(message.createdAt).isSame(otherMessage.createdAt, 'day');
}

function formatMessageDay(createdAt: string): string {
  return countDaysUntil(createdAt) >= -1 ? formatRelativeDay(createdAt) : formatDay(createdAt);
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xxl } });
