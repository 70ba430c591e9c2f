import { type InferType, number, object, string } from 'yup';

import type { ListUnitCountsParams } from '@/api/generated';
import { formatNumber, parseAmount } from '@/utils/numbers';

const MAX_RENT_FILS = 99_999_999_99;
const FILS_PER_THOUSAND_DIRHAMS = 1_000_00;

const rentSchema = string()
  .trim()
  .defined()
  .test(
    'amount',
    'Enter an amount, such as 90,000.',
    (text) => text === '' || parseRent(text) !== undefined,
  );

/** An empty string or null leaves a filter unset. Rents are held as typed. */
export const unitFiltersSchema = object({
  bedrooms: number().defined().nullable(),
  minRent: rentSchema,
  maxRent: rentSchema.test(
    'range',
    "This can't be below the minimum.",
    (text, { parent }) => (parseRent(text) ?? Infinity) >= (parseRent(parent.minRent) ?? 0),
  ),
  communityId: string().defined(),
  moveInDate: string().defined(),
});

export type UnitFilters = InferType<typeof unitFiltersSchema>;

export const NO_FILTERS: UnitFilters = {
  bedrooms: null,
  minRent: '',
  maxRent: '',
  communityId: '',
  moveInDate: '',
};

export function buildSearchParams(filters: UnitFilters): ListUnitCountsParams {
  return {
    bedrooms: filters.bedrooms ?? undefined,
    minRent: parseRent(filters.minRent),
    maxRent: parseRent(filters.maxRent),
    communityId: filters.communityId || undefined,
    moveInDate: filters.moveInDate || undefined,
  };
}

/** "Up to 130k", "From 70k" or "70k – 130k". Undefined when neither limit is set. */
export function formatRentRange(filters: UnitFilters): string | undefined {
  const [min, max] = [filters.minRent, filters.maxRent]
    .map(parseRent)
    .map((fils) => (fils === undefined ? undefined : formatCompactRent(fils)));
  if (min && max) return `${min} – ${max}`;
  if (max) return `Up to ${max}`;
  return min && `From ${min}`;
}

function parseRent(text: string): number | undefined {
  const fils = parseAmount(text);
  return fils !== null && fils <= MAX_RENT_FILS ? fils : undefined;
}

function formatCompactRent(fils: number): string {
  const thousands = fils / FILS_PER_THOUSAND_DIRHAMS;
  return fils > 0 && Number.isInteger(thousands)
    ? `${formatNumber(thousands)}k`
    : formatNumber(fils / 100);
}
