import type { UnitSummary } from '@/api/generated';
import { countDaysUntil, formatShortDate } from '@/utils/dates';

/** "2-bedroom, B-1204" or "Studio, A-905" */
export function formatUnitTitle({ bedrooms, code }: UnitSummary): string {
  return `${bedrooms === 0 ? 'Studio' : `${bedrooms}-bedroom`}, ${code}`;
}

/** "Available now" or "From 1 Feb" */
export function formatAvailability(availableFromDate: string): string {
  if (countDaysUntil(availableFromDate) <= 0) return 'Available now';
  return `From ${formatShortDate(availableFromDate)}`;
}
