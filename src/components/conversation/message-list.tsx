import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { MessageBubble } from '@/components/conversation/message-bubble';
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
  if (!query.data) return <MessageListFallback query={query} />;
  const messages = [...query.data.rows].reverse();
  if (messages.length === 0) return emptyMessage ? <Note text={emptyMessage} /> : null;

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
      {query.isError && <FailureBanner query={query} message="Some messages didn't load." />}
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

function MessageListFallback({ query }: { query: PagedQuery<Message> }) {
  if (query.isPaused) return <Note text="Messages will load when you're back online." />;
  if (query.isError && !query.isFetching) {
    return <FailureBanner query={query} message="We couldn't load the messages." />;
  }
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      <SkeletonBlock width="70%" height={sizes.control} borderRadius={radius.card} />
      <Column align="flex-end">
        <SkeletonBlock width="50%" height={sizes.control} borderRadius={radius.card} />
      </Column>
    </Column>
  );
}

function FailureBanner({ query, message }: { query: PagedQuery<Message>; message: string }) {
  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return <Banner tone="warning" message={message} action={{ label: 'Retry', onPress: retry }} />;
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
