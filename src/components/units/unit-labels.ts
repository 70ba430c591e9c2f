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

/** "AED 30,000 each", or "About AED 33,333 each" when the rent does not divide evenly. */
export function formatInstalmentPrice(annualRent: number, instalmentCount: number): string {
  if (instalmentCount === 1) return 'One payment';
  const share = annualRent / instalmentCount;
  if (Number.isInteger(share)) return `${formatPrice(share)} each`;
  return `About ${formatPrice(Math.round(share / 100) * 100)} each`;
}

export function buildInstalmentOptions({ maxInstalments }: UnitListing) {
  return Array.from({ length: maxInstalments }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
}
