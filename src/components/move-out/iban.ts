import { normalizeDigits } from '@/utils/numbers';

const UAE_IBAN_PATTERN = /^AE\d{21}$/;

/** Returns why `text` is not a UAE IBAN, or null if it is one. */
export function findIbanProblem(text: string): string | null {
  const iban = normalizeDigits(text)
    .replace(/[\s.-]/g, '')
    .toUpperCase();
  if (!UAE_IBAN_PATTERN.test(iban)) return 'Enter a UAE IBAN: AE followed by 21 digits.';
  return hasValidChecksum(iban) ? null : 'That IBAN looks mistyped. Please check each digit.';
}

/** ISO 13616: with its first four characters moved to the end, an IBAN is 1 modulo 97. */
function hasValidChecksum(iban: string): boolean {
  const characters = Array.from(iban.slice(4) + iban.slice(0, 4));
  const digits = characters.map((character) => parseInt(character, 36)).join('');
  return BigInt(digits) % 97n === 1n;
}
