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
    placeholderData: () => findCachedRow<Announcement>(queryClient, FEED_KEY, id),
  });
}

export function useMarkRead() {
  return useMutation({ mutationFn: (id: string) => markAnnouncementRead(id) });
}

export function useSetRsvp(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (hasRsvp: boolean) => (hasRsvp ? createRsvp(id) : withdrawRsvp(id)),
    onSuccess: (event) => queryClient.setQueryData(buildDetailKey(id), event),
  });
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
