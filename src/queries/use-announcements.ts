import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type Announcement,
  createRsvp,
  getAnnouncement,
  getCalendarFile,
  listAnnouncements,
  type ListAnnouncementsParams,
  markAnnouncementRead,
  withdrawRsvp,
} from '@/api/generated';
import { useAdapters } from '@/providers/adapters-context';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useDetailMutation } from '@/queries/use-detail-mutation';
import { getCachedHome } from '@/queries/use-home';
import { showError } from '@/utils/feedback';

const FEED_KEY = ['announcements', 'feed'];

function buildDetailKey(id: string) {
  return ['announcements', 'detail', id];
}

export function useFeed(filters: ListAnnouncementsParams) {
  return usePagedQuery({
    queryKey: [...FEED_KEY, filters],
    fetchPage: (page) => listAnnouncements({ ...filters, page }),
  });
}

export function useAnnouncement(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getAnnouncement(id),
    placeholderData: () =>
      findCachedRow<Announcement>(queryClient, FEED_KEY, id) ??
      getCachedHome(queryClient)?.announcements.find((post) => post.id === id),
  });
}

export function useMarkRead() {
  return useMutation({ mutationFn: (id: string) => markAnnouncementRead(id) });
}

export function useSetRsvp(id: string) {
  return useDetailMutation(buildDetailKey(id), (hasRsvp: boolean) =>
    hasRsvp ? createRsvp(id) : withdrawRsvp(id),
  );
}

export function useShareEvent({ id, title }: Pick<Announcement, 'id' | 'title'>) {
  const { fileSharing } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const { content } = await getCalendarFile(id);
      await fileSharing.shareCalendarFile({ name: title, content });
    },
    onError: showError,
    meta: { skipsRefetch: true },
  });
}
