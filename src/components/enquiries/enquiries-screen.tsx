import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';

import { EnquiryRow } from '@/components/enquiries/enquiry-row';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { RoundButton } from '@/components/ui/round-button';
import type { StateViewProps } from '@/components/ui/state-view';
import { useEnquiries } from '@/queries/use-enquiries';

function openEnquiryForm() {
  router.push('/enquiries/new');
}

const NO_ENQUIRIES_STATE: StateViewProps = {
  icon: MessageCircle,
  title: 'Ask us anything',
  message: 'Parking, pets, paperwork: write to the community team and they will reply here.',
  action: { label: 'Ask a question', onPress: openEnquiryForm },
};

export function EnquiriesScreen() {
  const query = useEnquiries();
  return (
    <Screen
      title="Enquiries"
      query={query}
      action={
        <RoundButton icon={Plus} label="New enquiry" variant="primary" onPress={openEnquiryForm} />
      }
    >
      <PagedList
        query={query}
        subject="your enquiries"
        isGrouped
        empty={NO_ENQUIRIES_STATE}
        renderRow={(enquiry) => (
          <EnquiryRow
            enquiry={enquiry}
            isUnread={enquiry.isUnread}
            onPress={() => router.push(`/enquiries/${enquiry.id}`)}
          />
        )}
      />
    </Screen>
  );
}
