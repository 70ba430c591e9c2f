import { ClosedFooter } from '@/components/conversation/closed-footer';
import { ConversationScreen } from '@/components/conversation/conversation-screen';
import { ENQUIRY_CLOSED_MESSAGE } from '@/components/enquiries/enquiry';
import { EnquiryHeading } from '@/components/enquiries/enquiry-heading';
import { QueryScreen } from '@/components/layout/query-state';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { PersonCard } from '@/components/ui/person-card';
import { useRouteId } from '@/hooks/use-route-id';
import {
  useCloseStaffEnquiry,
  useStaffEnquiry,
  useStaffEnquiryConversation,
} from '@/queries/use-staff-enquiries';

export function StaffEnquiryScreen() {
  const id = useRouteId();
  const query = useStaffEnquiry(id);
  const conversation = useStaffEnquiryConversation(id);
  const closure = useCloseStaffEnquiry(id);

  return (
    <QueryScreen
      title="Enquiry"
      query={query}
      subject="this enquiry"
      summary={<QueueItemSummary />}
    >
      {(enquiry) => (
        <ConversationScreen
          title="Enquiry"
          query={query}
          conversation={conversation}
          opensAtEnd
          closedFooter={
            enquiry.status === 'closed' && <ClosedFooter message={ENQUIRY_CLOSED_MESSAGE} />
          }
        >
          <EnquiryHeading enquiry={enquiry} onCloseEnquiry={closure.mutateAsync} />
          <PersonCard person={enquiry.user} />
        </ConversationScreen>
      )}
    </QueryScreen>
  );
}
