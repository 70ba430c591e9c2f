import type { Lease, Term, UnitSummary } from '@/api/generated';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatCount, formatPrice } from '@/utils/numbers';

/** "B-1204, Creek Residences" */
export function formatHome({ code, communityName }: UnitSummary): string {
  return `${code}, ${communityName}`;
}

/** "10 Apr 2026 – 9 Apr 2027" */
export function formatTerm({ startDate, endDate }: Term): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** "AED 120,000 in 4 instalments" */
export function formatRent({ annualRent, instalments }: Lease): string {
  return `${formatPrice(annualRent)} in ${formatCount(instalments, 'instalment')}`;
}

/** "89 days left", "Last day" or "4 days over" */
export function formatDaysLeft(endDate: string): string {
  const dayCount = countDaysUntil(endDate);
  if (dayCount === 0) return 'Last day';
  return `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'left' : 'over'}`;
}
