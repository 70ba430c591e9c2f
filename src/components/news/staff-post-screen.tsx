import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';

import type { StaffAnnouncement } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { isEvent } from '@/components/news/post';
import { PostActions } from '@/components/news/post-actions';
import { PostContent } from '@/components/news/post-content';
import { POST_NOT_FOUND, PostLayout } from '@/components/news/post-layout';
import { WriteButton } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useRouteId } from '@/hooks/use-route-id';
import { useAudience, useStaffAnnouncement } from '@/queries/use-staff-announcements';
import { formatCount, formatNumber } from '@/utils/numbers';

export function StaffPostScreen() {
  const query = useStaffAnnouncement(useRouteId());
  return (
    <QueryScreen title="News" query={query} subject="this post" notFound={POST_NOT_FOUND}>
      {(post) => (
        <PostLayout
          post={post}
          query={query}
          action={<PostActions post={post} />}
          footer={
            <WriteButton
              label="Edit post"
              icon={Pencil}
              onPress={() => router.push(`/staff/news/${post.id}/edit`)}
            />
          }
        >
          <PostContent post={post}>
            <Reach post={post} />
          </PostContent>
        </PostLayout>
      )}
    </QueryScreen>
  );
}

function Reach({ post }: { post: StaffAnnouncement }) {
  const audience = useAudience(post.community.id).data;
  return (
    <CardList>
      <ListRow
        icon={Eye}
        tone="success"
        title={`Read by ${formatNumber(post.readCount)}`}
        subtitle={audience && `${formatCount(audience.readerCount, 'resident')} can see it`}
      />
      {isEvent(post) && (
        <ListRow
          icon={Users}
          tone="accent"
          title="Who's going"
          subtitle={formatCount(post.rsvpCount, 'person', 'people')}
          onPress={() => router.push(`/staff/news/${post.id}/attendees`)}
        />
      )}
    </CardList>
  );
}
