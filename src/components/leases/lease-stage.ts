import type { LeaseDetail, MoveRequest } from '@/api/generated';
import { countDaysUntil } from '@/utils/dates';

/** Where an active lease stands on the way to its renewal or move-out. */
type LeaseStage = 'mid_term' | 'renewable' | 'renewing' | 'moving_out';

export function getLeaseStage(detail: LeaseDetail): LeaseStage {
  if (detail.moveOut && isOpenMove(detail.moveOut)) return 'moving_out';
  if (detail.renewal?.status === 'renewal_pending') return 'renewing';
  return countDaysUntil(detail.renewalWindowStartDate) <= 0 ? 'renewable' : 'mid_term';
}

export function isOpenMove({ status }: Pick<MoveRequest, 'status'>): boolean {
  return status === 'submitted' || status === 'scheduled';
}
