import type { Charge, ChargeStatus } from '@/api/generated';
import { Pill, type PillContent } from '@/components/ui/pill';
import { countDaysUntil, formatShortDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

type DatedCharge = Pick<Charge, 'status' | 'dueDate'>;

const DUE_SOON_DAY_COUNT = 7;

export const CHARGE_STATUS_PILLS = {
  due: { label: 'Due', tone: 'warning' },
  processing: { label: 'Processing', tone: 'info' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Cancelled', tone: 'neutral' },
} as const satisfies Record<ChargeStatus, PillContent>;

export function isOverdue({ status, dueDate }: DatedCharge): boolean {
  return status === 'due' && countDaysUntil(dueDate) < 0;
}

/** The status, or for a due charge how near its date is. */
export function getChargePill({
  status,
  dueDate,
}: DatedCharge): Required<Omit<PillContent, 'icon'>> {
  if (status !== 'due') return CHARGE_STATUS_PILLS[status];
  const dayCount = countDaysUntil(dueDate);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'danger' };
  if (dayCount === 0) return { label: 'Due today', tone: 'warning' };
  if (dayCount === 1) return { label: 'Due tomorrow', tone: 'warning' };
  return {
    label: `Due ${formatShortDate(dueDate)}`,
    tone: dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'info',
  };
}

export function ChargePill({ charge }: { charge: DatedCharge }) {
  return <Pill {...getChargePill(charge)} />;
}
