import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type AnnouncementContentRequest,
  cancelEvent,
  deleteAnnouncement,
  getAudience,
  getStaffAnnouncement,
  listAttendees,
  listStaffAnnouncements,
  type ListStaffAnnouncementsParams,
  type NewAnnouncementRequest,
  pinAnnouncement,
  publishAnnouncement,
  type StaffAnnouncement,
  updateAnnouncement,
} from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useDetailMutation } from '@/queries/use-detail-mutation';

const LIST_KEY = ['announcements', 'staff-list'];

function buildDetailKey(id: string) {
  return ['announcements', 'staff-detail', id];
}

export function useStaffAnnouncements(filters: ListStaffAnnouncementsParams) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (page) => listStaffAnnouncements({ ...filters, page }),
  });
}

export function useStaffAnnouncement(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getStaffAnnouncement(id),
    placeholderData: () => findCachedRow<StaffAnnouncement>(queryClient, LIST_KEY, id),
  });
}

export function useAttendees(id: string) {
  return usePagedQuery({
    queryKey: ['announcements', 'attendees', id],
    fetchPage: (page) => listAttendees(id, { page }),
  });
}

export function useAudience(communityId: string) {
  return useQuery({
    queryKey: ['leases', 'audience', communityId],
    queryFn: () => getAudience(communityId),
    enabled: communityId !== '',
  });
}

export function usePublishAnnouncement() {
  const { headers } = useIdempotencyKey();
  return useMutation({
    mutationFn: (post: NewAnnouncementRequest) => publishAnnouncement(post, headers),
  });
}

export function useUpdateAnnouncement(id: string) {
  return useDetailMutation(buildDetailKey(id), (content: AnnouncementContentRequest) =>
    updateAnnouncement(id, content),
  );
}

export function usePinAnnouncement(id: string) {
  return useDetailMutation(buildDetailKey(id), (isPinned: boolean) =>
    pinAnnouncement(id, { isPinned }),
  );
}

export function useCancelEvent(id: string) {
  return useDetailMutation(buildDetailKey(id), () => cancelEvent(id));
}

export function useDeleteAnnouncement(id: string) {
  return useMutation({ mutationFn: () => deleteAnnouncement(id) });
}
