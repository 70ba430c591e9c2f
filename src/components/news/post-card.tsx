import Pin from 'lucide-react-native/icons/pin';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/media/photo';
import {
  type EventPost,
  formatEventStart,
  getEventPhase,
  isEvent,
  KIND_ICONS,
  PHASE_PILLS,
  type Post,
} from '@/components/news/post';
import { PressableCard } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { IconTile } from '@/components/ui/icon-tile';
import { Pill, type PillContent } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { UnreadDot } from '@/components/ui/unread-dot';
import { colors, radius, spacing } from '@/constants/theme';
import { formatAge } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

interface PostCardProps<Value extends Post = Post> {
  post: Value & { isUnread?: boolean; hasRsvp?: boolean };
  /** An extra line, such as the community's name. */
  caption?: string;
  onPress: () => void;
}

export function PostCard({ post, ...props }: PostCardProps) {
  if (isEvent(post)) return <EventCard post={post} {...props} />;
  return post.isPinned ? (
    <PinnedCard post={post} {...props} />
  ) : (
    <NoticeCard post={post} {...props} />
  );
}

function EventCard({ post, caption, onPress }: PostCardProps<EventPost>) {
  const subtitle = joinParts(formatEventStart(post.eventStart), post.venue);
  const status = getEventStatus(post);
  return (
    <PressableCard isFlush label={buildLabel(post, subtitle, status?.label)} onPress={onPress}>
      <Photo fileKey={post.coverKey} fallbackIcon={KIND_ICONS.event} style={styles.cover}>
        <DateTile date={post.eventStart} tone="plain" />
        {post.isPinned && <Pill label="Pinned" icon={Pin} tone="warning" />}
      </Photo>
      <Row style={styles.eventCaption}>
        <Column isFlexible>
          <PostTitle post={post} />
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
          <Caption text={caption} />
        </Column>
        {status ? (
          <Pill {...status} />
        ) : (
          post.rsvpCount > 0 && <Pill label={formatNumber(post.rsvpCount)} icon={Users} />
        )}
      </Row>
    </PressableCard>
  );
}

function NoticeCard({ post, caption, onPress }: PostCardProps) {
  const age = formatAge(post.publishedAt);
  return (
    <PressableCard label={buildLabel(post, age)} onPress={onPress}>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <Row>
            {post.isUnread && <UnreadDot />}
            <Caption text={joinParts('Notice', age)} />
          </Row>
          <Text weight="semibold" numberOfLines={2}>
            {post.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {post.body}
          </Text>
          <Caption text={caption} />
        </Column>
        <Photo fileKey={post.coverKey} fallbackIcon={KIND_ICONS.notice} style={styles.thumbnail} />
      </Row>
    </PressableCard>
  );
}

function PinnedCard({ post, caption, onPress }: PostCardProps) {
  return (
    <PressableCard label={buildLabel(post, 'Pinned')} style={styles.pinned} onPress={onPress}>
      <Row gap="md">
        <IconTile icon={Pin} tone="plain" />
        <Column isFlexible>
          <PostTitle post={post} />
          <Text variant="small" color="warning" numberOfLines={1}>
            {post.body}
          </Text>
          <Caption text={caption} />
        </Column>
      </Row>
    </PressableCard>
  );
}

function PostTitle({ post }: Pick<PostCardProps, 'post'>) {
  return (
    <Row>
      {post.isUnread && <UnreadDot />}
      <Text weight="semibold" numberOfLines={2}>
        {post.title}
      </Text>
    </Row>
  );
}

function Caption({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

function getEventStatus(event: PostCardProps<EventPost>['post']): PillContent | undefined {
  const phase = getEventPhase(event);
  if (phase !== 'upcoming') return PHASE_PILLS[phase];
  if (event.hasRsvp) return { label: 'Going', tone: 'success' };
  return event.remainingCapacity === 0 ? { label: 'Full', tone: 'warning' } : undefined;
}

function buildLabel(post: PostCardProps['post'], ...details: (string | undefined)[]): string {
  return [post.title, ...details, post.isUnread && 'Unread'].filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  cover: {
    height: 150,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  eventCaption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  thumbnail: { width: 88, height: 88, borderRadius: radius.control },
  pinned: { borderColor: colors.sun, backgroundColor: colors.warningTint },
});
