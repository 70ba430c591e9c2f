import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';

import { EnquiryStatus } from '@/api/generated';
import { ENQUIRY_STATUSES } from '@/components/enquiries/enquiry';
import { EnquiryRow } from '@/components/enquiries/enquiry-row';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useStaffEnquiries } from '@/queries/use-staff-enquiries';

const STATUS_OPTIONS = Object.values(EnquiryStatus).map((value) => ({
  value,
  label: ENQUIRY_STATUSES[value].label,
}));

const EMPTY_TEXTS: Record<EnquiryStatus, { title: string; message: string }> = {
  open: { title: 'Nobody is waiting', message: 'New questions appear here and in your Queue.' },
  answered: { title: 'No answered enquiries', message: 'An enquiry moves here when you reply.' },
  closed: { title: 'No closed enquiries', message: 'An enquiry moves here once it is closed.' },
};

export function StaffEnquiriesScreen() {
  const [status, setStatus] = useState<EnquiryStatus>('open');
  const query = useStaffEnquiries(status);
  return (
    <Screen
      title="Enquiries"
      query={query}
      toolbar={<SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
    >
      <PagedList
        key={status}
        query={query}
        subject="the enquiries"
        isGrouped
        empty={{ icon: MessageCircle, ...EMPTY_TEXTS[status] }}
        renderRow={(enquiry) => (
          <EnquiryRow
            enquiry={enquiry}
            senderName={enquiry.user.fullName}
            onPress={() => router.push(`/staff/enquiries/${enquiry.id}`)}
          />
        )}
      />
    </Screen>
  );
}
