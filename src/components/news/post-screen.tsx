import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';

import type { Announcement } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { type EventPost, getEventPhase, isEvent } from '@/components/news/post';
import { PostContent } from '@/components/news/post-content';
import { POST_NOT_FOUND, PostLayout } from '@/components/news/post-layout';
import { RsvpControls } from '@/components/news/rsvp-controls';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RoundButton } from '@/components/ui/round-button';
import { SkeletonPhotoCards, SkeletonRows } from '@/components/ui/skeleton';
import { TextLink } from '@/components/ui/text-link';
import { useIsOnline } from '@/hooks/use-device-status';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useRouteId } from '@/hooks/use-route-id';
import { useAdapters } from '@/providers/adapters-context';
import { useAnnouncement, useMarkRead, useShareEvent } from '@/queries/use-announcements';
import { showRefusal } from '@/utils/feedback';

export function PostScreen() {
  const id = useRouteId();
  const query = useAnnouncement(id);
  const { mutate: markRead } = useMarkRead();
  const isOnline = useIsOnline();
  const isUnread = query.data?.isUnread;

  useEffect(() => {
    if (isUnread && isOnline) markRead(id);
  }, [id, isUnread, isOnline, markRead]);

  return (
    <QueryScreen
      title="Community news"
      query={query}
      subject="this post"
      notFound={POST_NOT_FOUND}
      skeleton={
        <>
          <SkeletonPhotoCards count={1} />
          <SkeletonRows count={2} />
        </>
      }
    >
      {(post) =>
        isEvent(post) ? (
          <EventDetail event={post} query={query} />
        ) : (
          <PostLayout post={post} query={query}>
            <PostContent post={post} />
            <CardList>
              <ListRow
                icon={MessageCircle}
                title="A question about this?"
                subtitle="Ask the community team"
                onPress={() =>
                  router.push({
                    pathname: '/enquiries/new',
                    params: { subject: post.title, communityId: post.community.id },
                  })
                }
              />
            </CardList>
          </PostLayout>
        )
      }
    </QueryScreen>
  );
}

function EventDetail({ event, query }: { event: Announcement & EventPost; query: ScreenQuery }) {
  const { calendar } = useAdapters();
  const share = useShareEvent(event);
  const isUpcoming = getEventPhase(event) === 'upcoming';

  function addToCalendar() {
    calendar
      .addEvent({
        title: event.title,
        notes: event.body,
        location: `${event.venue}, ${event.community.name}`,
        startDate: new Date(event.eventStart),
        endDate: new Date(event.eventEnd),
      })
      .catch(() => showRefusal("We couldn't open your calendar. Share the event instead."));
  }

  return (
    <PostLayout
      post={event}
      query={query}
      action={
        <RoundButton
          icon={Share}
          label="Share"
          isDisabled={share.isPending}
          onPress={share.mutate}
        />
      }
      footer={
        isUpcoming && (
          <RsvpControls event={event} onAddToCalendar={addToCalendar} onShare={share.mutate} />
        )
      }
    >
      <PostContent
        post={event}
        dateAction={isUpcoming && <CalendarButton onPress={addToCalendar} />}
      />
    </PostLayout>
  );
}

function CalendarButton({ onPress }: { onPress: () => void }) {
  const props = { label: 'Add to calendar', onPress };
  return useIsNarrow() ? <RoundButton icon={CalendarPlus} {...props} /> : <TextLink {...props} />;
}
