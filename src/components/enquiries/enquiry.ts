import type { Enquiry, EnquiryStatus } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';

/** The fields that the customer's and the staff's enquiry share. */
export type EnquiryThread = Omit<Enquiry, 'isUnread'>;

export const ENQUIRY_STATUSES: Record<EnquiryStatus, PillContent> = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const ENQUIRY_CLOSED_MESSAGE = 'This enquiry is closed.';
