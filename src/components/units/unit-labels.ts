import type { UnitListing, UnitSummary } from '@/api/generated';
import { countDaysUntil, formatShortDate } from '@/utils/dates';
import { formatNumber, formatPrice } from '@/utils/numbers';

export const UNIT_NOT_FOUND = {
  title: 'This home is no longer listed',
  message: 'Go back to see the homes that are available.',
};

/** "2-bedroom, B-1204" or "Studio, A-905" */
export function formatUnitTitle({ bedrooms, code }: UnitSummary): string {
  return `${bedrooms === 0 ? 'Studio' : `${bedrooms}-bedroom`}, ${code}`;
}

/** "Available now" or "From 1 Feb" */
export function formatAvailability(availableFromDate: string): string {
  if (countDaysUntil(availableFromDate) <= 0) return 'Available now';
  return `From ${formatShortDate(availableFromDate)}`;
}

export function formatArea(areaSqft: number): string {
  return `${formatNumber(areaSqft)} sq ft`;
}

/** "AED 30,000 each", or "About AED 33,333 each" when the rent has no whole-dirham share. */
export function formatInstalmentPrice(annualRent: number, instalmentCount: number): string {
  if (instalmentCount === 1) return 'One payment';
  const dirhams = annualRent / instalmentCount / 100;
  const price = formatPrice(Math.round(dirhams) * 100);
  return Number.isInteger(dirhams) ? `${price} each` : `About ${price} each`;
}

export function buildInstalmentOptions({ maxInstalments }: UnitListing) {
  return Array.from({ length: maxInstalments }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
}
