import { getLocales } from 'expo-localization';

// The copy is English and typed amounts use a decimal point, so other locales format as the UAE's.
const locale = getLocales().find(
  ({ languageCode, decimalSeparator }) => languageCode === 'en' && decimalSeparator === '.',
);
const integerFormat = new Intl.NumberFormat(locale?.languageTag ?? 'en-AE');

const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?$/;

export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** "1 day" or "1,200 days" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "AED 30,000.00", for an amount that can be paid. */
export function formatAmount(fils: number): string {
  const absoluteFils = Math.abs(fils);
  const decimals = String(absoluteFils % 100).padStart(2, '0');
  // With a no-break space, an amount wider than its line would wrap between its digits.
  return `${fils < 0 ? '−' : ''}AED ${formatNumber(Math.floor(absoluteFils / 100))}.${decimals}`;
}

/** "AED 96,000", for a listing price. */
export function formatPrice(fils: number): string {
  return formatAmount(fils).replace(/\.00$/, '');
}

/** Converts Arabic-Indic digits and separators to ASCII and drops invisible direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .replace(/\p{Cf}/gu, '');
}

/** Returns the fils in a typed AED amount, or null if `text` is not one. */
export function parseAmount(text: string): number | null {
  const compactText = normalizeDigits(text).replace(/^\s*AED|AED\s*$|\s/gi, '');
  const [, dirhams, decimals = ''] = AMOUNT_PATTERN.exec(compactText) ?? [];
  return dirhams ? Number(dirhams.replace(/,/g, '') + decimals.padEnd(2, '0')) : null;
}

/** Returns a typed whole number, or null if `text` is not one. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text).replace(/\s|,(?=\d{3}\b)/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
