import type { DocumentSlot } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';

/** Counts the documents in the most urgent state that needs their owner. */
export function getDocumentsPill(slots: readonly DocumentSlot[]): PillContent | undefined {
  const rejectedCount = slots.filter((slot) => slot.rejectedDocument).length;
  const validities = slots.map((slot) => slot.governingDocument?.validity);
  const expiredCount = validities.filter((validity) => validity === 'expired').length;
  const expiringCount = validities.filter((validity) => validity === 'expiring').length;

  if (expiredCount > 0) return { label: `${expiredCount} expired`, tone: 'danger' };
  if (rejectedCount > 0) return { label: `${rejectedCount} rejected`, tone: 'danger' };
  if (expiringCount > 0) return { label: `${expiringCount} expiring`, tone: 'warning' };
  return undefined;
}
