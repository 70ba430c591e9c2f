import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { KIND_ICONS } from '@/components/news/post';
import { PostCard } from '@/components/news/post-card';
import { Chip, HorizontalStrip } from '@/components/ui/chip';
import { CommunityFilterChip } from '@/components/ui/community-filter-chip';
import { RoundButton } from '@/components/ui/round-button';
import { SearchInput } from '@/components/ui/search-input';
import { SkeletonPhotoCards } from '@/components/ui/skeleton';
import type { StateViewProps } from '@/components/ui/state-view';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useStaffAnnouncements } from '@/queries/use-staff-announcements';
import { formatNumber } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

function openComposer() {
  router.push('/staff/news/new');
}

const NO_POSTS_STATE: StateViewProps = {
  icon: KIND_ICONS.notice,
  title: 'Nothing posted yet',
  message: 'Share a notice or an event, and residents hear about it at once.',
  action: { label: 'Write a post', onPress: openComposer },
};

export function StaffNewsScreen() {
  const [searchText, setSearchText] = useState('');
  const [eventsOnly, setEventsOnly] = useState(false);
  const [communityId, setCommunityId] = useState<string>();
  const search = useDebouncedValue(searchText.trim() || undefined);
  const query = useStaffAnnouncements({ search, eventsOnly, communityId });

  function clearFilters() {
    setSearchText('');
    setEventsOnly(false);
    setCommunityId(undefined);
  }

  const noMatchState: StateViewProps = {
    icon: Search,
    title: 'No posts match',
    message: 'Try fewer words, or another filter.',
    action: { label: 'Show all posts', variant: 'secondary', onPress: clearFilters },
  };

  return (
    <Screen
      title="News"
      query={query}
      action={<RoundButton icon={Plus} label="New post" variant="primary" onPress={openComposer} />}
      toolbar={
        <>
          <SearchInput label="Search posts" value={searchText} onChange={setSearchText} />
          <HorizontalStrip>
            <Chip label="All posts" isSelected={!eventsOnly} onPress={() => setEventsOnly(false)} />
            <Chip label="Events" isSelected={eventsOnly} onPress={() => setEventsOnly(true)} />
            <CommunityFilterChip value={communityId} onChange={setCommunityId} />
          </HorizontalStrip>
        </>
      }
    >
      <PagedList
        query={query}
        subject="the news"
        skeleton={<SkeletonPhotoCards />}
        empty={search || eventsOnly ? noMatchState : NO_POSTS_STATE}
        renderRow={(post) => (
          <PostCard
            post={post}
            caption={joinParts(post.community.name, `Read by ${formatNumber(post.readCount)}`)}
            onPress={() => router.push(`/staff/news/${post.id}`)}
          />
        )}
      />
    </Screen>
  );
}
