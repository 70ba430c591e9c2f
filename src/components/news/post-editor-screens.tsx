import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { PostForm } from '@/components/news/post-form';
import { buildContent, type PostFormValues } from '@/components/news/post-form-values';
import { POST_NOT_FOUND } from '@/components/news/post-layout';
import { StateView } from '@/components/ui/state-view';
import { useRouteId } from '@/hooks/use-route-id';
import { useStaffCommunities } from '@/queries/use-communities';
import {
  usePublishAnnouncement,
  useStaffAnnouncement,
  useUpdateAnnouncement,
} from '@/queries/use-staff-announcements';
import { showSuccess } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';

export function NewPostScreen() {
  const query = useStaffCommunities();
  const publication = usePublishAnnouncement();

  async function publishPost(values: PostFormValues) {
    const { communityId, kind } = values;
    await publication.mutateAsync({ ...buildContent(values), communityId, kind });
    showSuccess('Published.');
    goBack();
  }

  return (
    <QueryScreen title="New post" query={query} subject="your communities">
      {(communities) =>
        communities.length > 0 ? (
          <PostForm communities={communities} onSubmit={publishPost} />
        ) : (
          <Screen title="New post">
            <StateView
              icon={MapPinOff}
              title="You have no community yet"
              message="Ask an administrator to assign you to one."
              action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export function EditPostScreen() {
  const id = useRouteId();
  const query = useStaffAnnouncement(id);
  const update = useUpdateAnnouncement(id);

  async function savePost(values: PostFormValues) {
    await update.mutateAsync(buildContent(values));
    showSuccess('Changes saved.');
    goBack();
  }

  return (
    <QueryScreen title="Edit post" query={query} subject="this post" notFound={POST_NOT_FOUND}>
      {(post) => <PostForm communities={[post.community]} post={post} onSubmit={savePost} />}
    </QueryScreen>
  );
}
