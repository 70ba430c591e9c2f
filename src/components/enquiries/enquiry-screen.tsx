import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { ClosedFooter } from '@/components/conversation/closed-footer';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { ENQUIRY_CLOSED_MESSAGE } from '@/components/enquiries/enquiry';
import { EnquiryHeading } from '@/components/enquiries/enquiry-heading';
import { QueryScreen } from '@/components/layout/query-state';
import { useIsOnline } from '@/hooks/use-device-status';
import { useRouteId } from '@/hooks/use-route-id';
import {
  useCloseEnquiry,
  useEnquiry,
  useEnquiryConversation,
  useMarkEnquiryRead,
} from '@/queries/use-enquiries';

export function EnquiryScreen() {
  const id = useRouteId();
  const query = useEnquiry(id);
  const conversation = useEnquiryConversation(id);
  const closure = useCloseEnquiry(id);
  const { mutate: markRead } = useMarkEnquiryRead();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const unreadMessageAt = query.data?.isUnread ? query.data.lastMessageAt : undefined;

  useEffect(() => {
    if (unreadMessageAt && isFocused && isOnline) markRead(id);
  }, [id, unreadMessageAt, isFocused, isOnline, markRead]);

  return (
    <QueryScreen title="Enquiry" query={query} subject="this enquiry">
      {(enquiry) => (
        <ConversationScreen
          title="Enquiry"
          query={query}
          conversation={conversation}
          opensAtEnd
          closedFooter={
            enquiry.status === 'closed' && (
              <ClosedFooter
                message={ENQUIRY_CLOSED_MESSAGE}
                action={{ label: 'New enquiry', onPress: () => router.replace('/enquiries/new') }}
              />
            )
          }
        >
          <EnquiryHeading enquiry={enquiry} onCloseEnquiry={closure.mutateAsync} />
        </ConversationScreen>
      )}
    </QueryScreen>
  );
}
