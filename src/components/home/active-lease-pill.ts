import type { LeaseCard, RenewalStage } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';
import { countDaysUntil, formatShortDate } from '@/utils/dates';

const RENEWAL_PILLS: Record<RenewalStage, PillContent> = {
  awaiting_offer: { label: 'Offer on its way', tone: 'neutral' },
  offered: { label: 'Renewal offer ready', tone: 'accent' },
  declined: { label: 'Renewal declined', tone: 'warning' },
  in_review: { label: 'Renewal in review', tone: 'info' },
  approved: { label: 'Renewal confirmed', tone: 'success' },
  rejected: { label: 'Renewal not approved', tone: 'danger' },
};

/** Returns what happens next to an active lease. An open move-out takes precedence. */
export function getActiveLeasePill({ lease, moveRequest, renewalStage }: LeaseCard) {
  if (moveRequest?.status === 'scheduled') {
    const date = formatShortDate(moveRequest.scheduledDate ?? moveRequest.requestedDate);
    return { label: `Moving out ${date}`, tone: 'warning' } satisfies PillContent;
  }
  if (moveRequest?.status === 'submitted') {
    return { label: 'Move-out requested', tone: 'info' } satisfies PillContent;
  }
  const isRenewing = renewalStage === 'in_review' || renewalStage === 'approved';
  if (countDaysUntil(lease.endDate) < 0 && !isRenewing) {
    return { label: 'Renew or move out', tone: 'danger' } satisfies PillContent;
  }
  if (renewalStage) return RENEWAL_PILLS[renewalStage];
  if (moveRequest?.status === 'rejected') {
    return { label: 'Move-out not approved', tone: 'danger' } satisfies PillContent;
  }
  return undefined;
}
