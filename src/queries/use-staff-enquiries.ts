import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addStaffEnquiryMessage,
  closeStaffEnquiry,
  type EnquiryStatus,
  getStaffEnquiry,
  listStaffEnquiries,
  listStaffEnquiryMessages,
  type StaffEnquiry,
} from '@/api/generated';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useConversation } from '@/queries/use-conversation';
import { useDetailMutation } from '@/queries/use-detail-mutation';

const LIST_KEY = ['enquiries', 'staff-list'];

function buildDetailKey(id: string) {
  return ['enquiries', 'staff-detail', id];
}

export function useStaffEnquiries(status: EnquiryStatus) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, status],
    fetchPage: (page) => listStaffEnquiries({ status, page }),
  });
}

export function useStaffEnquiry(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getStaffEnquiry(id),
    placeholderData: () => findCachedRow<StaffEnquiry>(queryClient, LIST_KEY, id),
  });
}

export function useStaffEnquiryConversation(id: string) {
  return useConversation({
    queryKey: ['enquiries', 'staff-messages', id],
    id,
    listMessages: listStaffEnquiryMessages,
    addMessage: addStaffEnquiryMessage,
  });
}

export function useCloseStaffEnquiry(id: string) {
  return useDetailMutation(buildDetailKey(id), () => closeStaffEnquiry(id));
}
