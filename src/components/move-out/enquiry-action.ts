import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { Lease } from '@/api/generated';
import type { ButtonProps } from '@/components/ui/button';

/** A button that starts an enquiry about moving out of `lease`. */
export function buildEnquiryAction(lease: Lease): ButtonProps {
  const params = { subject: `Moving out of ${lease.unit.code}`, leaseId: lease.id };
  return {
    label: 'Send an enquiry',
    icon: MessageCircle,
    onPress: () => router.push({ pathname: '/enquiries/new', params }),
  };
}
