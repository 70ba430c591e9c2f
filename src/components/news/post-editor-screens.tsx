import { QueryScreen } from '@/components/layout/query-state';
import { StaffCommunitiesScreen } from '@/components/layout/staff-communities-screen';
import { PostForm } from '@/components/news/post-form';
import { buildContent, type PostFormValues } from '@/components/news/post-form-values';
import { POST_NOT_FOUND } from '@/components/news/post-layout';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useRouteId } from '@/hooks/use-route-id';
import {
  usePublishAnnouncement,
  useStaffAnnouncement,
  useUpdateAnnouncement,
} from '@/queries/use-staff-announcements';
import { showSuccess } from '@/utils/feedback';

export function NewPostScreen() {
  const publication = usePublishAnnouncement();
  const closeScreen = useCloseScreen();

  async function publishPost(values: PostFormValues) {
    const { communityId, kind } = values;
    await publication.mutateAsync({ ...buildContent(values), communityId, kind });
    showSuccess('Published');
    closeScreen();
  }

  return (
    <StaffCommunitiesScreen title="New post">
      {(communities) => <PostForm communities={communities} onSubmit={publishPost} />}
    </StaffCommunitiesScreen>
  );
}

export function EditPostScreen() {
  const id = useRouteId();
  const query = useStaffAnnouncement(id);
  const update = useUpdateAnnouncement(id);
  const closeScreen = useCloseScreen();

  async function savePost(values: PostFormValues) {
    await update.mutateAsync(buildContent(values));
    showSuccess('Changes saved');
    closeScreen();
  }

  return (
    <QueryScreen title="Edit post" query={query} subject="this post" notFound={POST_NOT_FOUND}>
      {(post) => <PostForm communities={[post.community]} post={post} onSubmit={savePost} />}
    </QueryScreen>
  );
}
