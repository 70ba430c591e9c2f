import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Announcement } from '@/api/generated';
import { Photo } from '@/components/media/photo';
import { isEvent, KIND_ICONS } from '@/components/news/post';
import { HorizontalStrip } from '@/components/ui/chip';
import { Pill } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';
import { formatAge, formatDay, formatTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';

export function NewsStrip({ posts }: { posts: Announcement[] }) {
  if (posts.length === 0) return null;
  return (
    <Section
      title="Community news"
      action={
        <TextLink
          label="See all"
          accessibilityLabel="See all news"
          onPress={() => router.push('/news')}
        />
      }
    >
      <HorizontalStrip>
        {posts.map((post) => (
          <PostTile key={post.id} post={post} />
        ))}
      </HorizontalStrip>
    </Section>
  );
}

function PostTile({ post }: { post: Announcement }) {
  const caption = describeTime(post);
  return (
    <Touchable
      label={[post.title, caption, post.isUnread && 'Unread'].filter(Boolean).join(', ')}
      style={styles.tile}
      onPress={() => router.push(`/news/${post.id}`)}
    >
      <Photo fileKey={post.coverKey} fallbackIcon={KIND_ICONS[post.kind]} style={styles.cover}>
        {post.isUnread && <Pill label="New" tone="plain" />}
      </Photo>
      <Text weight="semibold" numberOfLines={1}>
        {post.title}
      </Text>
      <Text variant="small" color="textSecondary">
        {caption}
      </Text>
    </Touchable>
  );
}

function describeTime(post: Announcement): string {
  if (post.isCancelled) return 'Cancelled';
  if (isEvent(post)) return joinParts(formatDay(post.eventStart), formatTime(post.eventStart));
  return formatAge(post.publishedAt);
}

const styles = StyleSheet.create({
  tile: { width: 240, marginTop: spacing.xs, marginEnd: spacing.xs },
  cover: {
    height: 118,
    alignItems: 'flex-start',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
});
