import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { LeaseStatus, ListAnnouncementsParams } from '@/api/generated';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { KIND_ICONS } from '@/components/news/post';
import { PostCard } from '@/components/news/post-card';
import { PushPrompt } from '@/components/notifications/push-prompt';
import { RoundButton } from '@/components/ui/round-button';
import { SearchInput } from '@/components/ui/search-input';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SkeletonPhotoCards } from '@/components/ui/skeleton';
import type { StateViewProps } from '@/components/ui/state-view';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFeed } from '@/queries/use-announcements';
import { useHome } from '@/queries/use-home';

type FeedView = 'latest' | 'events' | 'going';

const VIEW_OPTIONS = [
  { value: 'latest', label: 'Latest' },
  { value: 'events', label: 'Events' },
  { value: 'going', label: 'Going' },
] as const;

const VIEW_FILTERS: Record<FeedView, ListAnnouncementsParams> = {
  latest: {},
  events: { eventsOnly: true },
  going: { eventsOnly: true, hasRsvp: true },
};

/** The lease statuses whose holder receives a community's posts. */
const AUDIENCE_STATUSES: LeaseStatus[] = ['approved', 'active'];

const NO_HOME_STATE = buildNoLeaseState(
  "Your community's notices and events appear here once your application is approved.",
);

export function FeedScreen() {
  const [view, setView] = useState<FeedView>('latest');
  // Null while the search box is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const query = useFeed({ ...VIEW_FILTERS[view], search });
  const hasSeveralCommunities = new Set(query.data?.rows.map((post) => post.community.id)).size > 1;

  const home = useHome().data;
  const hasNoHome = home?.leaseCards.every(
    ({ lease }) => !AUDIENCE_STATUSES.includes(lease.status),
  );

  const emptyStates: Record<FeedView, StateViewProps> = {
    latest: {
      icon: KIND_ICONS.notice,
      title: 'No news yet',
      message: 'Notices and events from your community team appear here.',
      action: { label: 'Check again', variant: 'secondary', onPress: query.refetch },
    },
    events: {
      icon: KIND_ICONS.event,
      tone: 'accent',
      title: 'No events yet',
      message: 'When your community plans something, you can join in from here.',
      action: { label: 'See the latest news', onPress: () => setView('latest') },
    },
    going: {
      icon: CalendarHeart,
      tone: 'accent',
      title: 'Nothing in your diary',
      message: "Events that you're going to appear here.",
      action: { label: 'Browse events', onPress: () => setView('events') },
    },
  };
  const noMatchState: StateViewProps = {
    icon: Search,
    title: 'No posts match',
    message: 'Try fewer words, or check the spelling.',
    action: { label: 'Show all posts', variant: 'secondary', onPress: () => setSearchText(null) },
  };

  function getEmptyState() {
    if (hasNoHome) return NO_HOME_STATE;
    return search ? noMatchState : emptyStates[view];
  }

  return (
    <Screen
      title="Community news"
      query={query}
      action={
        searchText === null ? (
          <RoundButton icon={Search} label="Search" onPress={() => setSearchText('')} />
        ) : (
          <RoundButton icon={X} label="Close search" onPress={() => setSearchText(null)} />
        )
      }
      toolbar={
        <>
          {searchText !== null && (
            <SearchInput
              label="Search news"
              autoFocus
              value={searchText}
              onChange={setSearchText}
            />
          )}
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        </>
      }
    >
      <PagedList
        key={view}
        query={query}
        subject="the news"
        skeleton={<SkeletonPhotoCards />}
        empty={getEmptyState()}
        header={
          view === 'latest' &&
          searchText === null && (
            <PushPrompt message="Get a notification for new notices, and a reminder before your events." />
          )
        }
        renderRow={(post) => (
          <PostCard
            post={post}
            caption={hasSeveralCommunities ? post.community.name : undefined}
            onPress={() => router.push(`/news/${post.id}`)}
          />
        )}
      />
    </Screen>
  );
}
