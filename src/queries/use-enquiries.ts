import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addEnquiryMessage,
  closeEnquiry,
  createEnquiry,
  type Enquiry,
  getEnquiry,
  listEnquiries,
  listEnquiryMessages,
  markEnquiryRead,
  type NewEnquiryRequest,
} from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useConversation } from '@/queries/use-conversation';
import { useDetailMutation } from '@/queries/use-detail-mutation';

const LIST_KEY = ['enquiries', 'list'];

function buildDetailKey(id: string) {
  return ['enquiries', 'detail', id];
}

export function useEnquiries() {
  return usePagedQuery({ queryKey: LIST_KEY, fetchPage: (page) => listEnquiries({ page }) });
}

export function useEnquiry(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getEnquiry(id),
    placeholderData: () => findCachedRow<Enquiry>(queryClient, LIST_KEY, id),
  });
}

export function useEnquiryConversation(id: string) {
  return useConversation({
    queryKey: ['enquiries', 'messages', id],
    id,
    listMessages: listEnquiryMessages,
    addMessage: addEnquiryMessage,
  });
}

export function useCreateEnquiry() {
  const { headers } = useIdempotencyKey();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (enquiry: NewEnquiryRequest) => createEnquiry(enquiry, headers),
    onSuccess: (enquiry) => queryClient.setQueryData(buildDetailKey(enquiry.id), enquiry),
  });
}

export function useCloseEnquiry(id: string) {
  return useDetailMutation(buildDetailKey(id), () => closeEnquiry(id));
}

export function useMarkEnquiryRead() {
  return useMutation({ mutationFn: (id: string) => markEnquiryRead(id) });
}
