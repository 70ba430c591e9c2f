import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { QueueItem, QueueKind } from '@/api/generated';
import { DOCUMENT_TYPES } from '@/components/documents/document';
import type { Tone } from '@/constants/theme';
import { formatRelativeDay, formatShortDate, getNow, toDubaiTime } from '@/utils/dates';

export const QUEUE_KINDS: Record<QueueKind, { label: string; icon: LucideIcon; tone: Tone }> = {
  application: { label: 'Applications', icon: House, tone: 'success' },
  document: { label: 'Documents', icon: IdCard, tone: 'info' },
  move_in: { label: 'Move-ins', icon: KeyRound, tone: 'success' },
  move_out: { label: 'Move-outs', icon: DoorOpen, tone: 'danger' },
  renewal_offer: { label: 'Offers', icon: RefreshCw, tone: 'accent' },
  renewal: { label: 'Renewals', icon: FilePenLine, tone: 'accent' },
  expired_lease: { label: 'Past end date', icon: CalendarX, tone: 'danger' },
  enquiry: { label: 'Enquiries', icon: MessageCircle, tone: 'warning' },
};

interface ItemDescription {
  title: string;
  /** How long the item has waited, or when its date is. */
  timing: string;
  href: Href;
}

export function describeQueueItem(item: QueueItem): ItemDescription {
  const { id, date, documentType, enquirySubject } = item;
  const wait = formatWait(item.waitingSince);
  const day = date ? formatShortDate(date) : '';
  const relativeDay = date ? formatRelativeDay(date).toLowerCase() : '';
  const isScheduled = item.moveStatus === 'scheduled';

  switch (item.kind) {
    case 'application':
      return { title: 'Application', timing: wait, href: `/staff/applications/${id}` };
    case 'document':
      return {
        title: DOCUMENT_TYPES[documentType ?? 'other'].label,
        timing: wait,
        href: `/staff/documents/${id}`,
      };
    case 'move_in':
      return {
        title: isScheduled ? 'Hand over keys' : `Move-in on ${day}`,
        timing: isScheduled ? relativeDay : wait,
        href: `/staff/move-ins/${id}`,
      };
    case 'move_out':
      return {
        title: isScheduled ? 'Complete the move-out' : `Move-out on ${day}`,
        timing: isScheduled ? relativeDay : wait,
        href: `/staff/move-outs/${id}`,
      };
    case 'renewal_offer':
      return {
        title: 'Send a renewal offer',
        timing: `ends ${relativeDay}`,
        href: `/staff/renewal-offers/${id}`,
      };
    case 'renewal':
      return { title: `Renewal from ${day}`, timing: wait, href: `/staff/renewals/${id}` };
    case 'expired_lease':
      return {
        title: 'Lease past its end date',
        timing: relativeDay,
        href: `/staff/tenancies/${id}`,
      };
    case 'enquiry':
      return { title: enquirySubject ?? 'Enquiry', timing: wait, href: `/staff/enquiries/${id}` };
  }
}

/** "just now", "3 hours" or "2 days" */
function formatWait(waitingSince: string): string {
  const start = toDubaiTime(waitingSince);
  if (getNow().diff(start, 'minutes') < 1) return 'just now';
  return start.fromNow(true).replace(/^an? /, '1 ');
}
