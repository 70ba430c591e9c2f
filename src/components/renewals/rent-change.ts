import { formatPrice } from '@/utils/numbers';

/** "3.3% more than this year". A change too small for one decimal is given in dirhams. */
export function describeRentChange(currentRent: number, newRent: number): string {
  const difference = Math.abs(newRent - currentRent);
  if (difference === 0) return 'Same as this year';
  const percentage = Math.round((difference * 1000) / currentRent) / 10;
  const size = percentage === 0 ? formatPrice(difference) : `${percentage}%`;
  return `${size} ${newRent > currentRent ? 'more' : 'less'} than this year`;
}

/** Returns `currentRent` in fils, raised by `percentage`. A raised rent is in whole dirhams. */
export function calculateSuggestedRent(currentRent: number, percentage: number): number {
  if (percentage === 0) return currentRent;
  return Math.round((currentRent * (100 + percentage)) / 10_000) * 100;
}
