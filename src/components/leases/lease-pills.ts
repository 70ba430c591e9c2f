import type { LeaseStatus } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';

export const LEASE_STATUS_PILLS: Record<LeaseStatus, PillContent> = {
  applied: { label: 'Under review', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  active: { label: 'Active', tone: 'success' },
  renewal_pending: { label: 'Renewal', tone: 'accent' },
  ended: { label: 'Ended', tone: 'neutral' },
  rejected: { label: 'Not approved', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
