import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { normalizeDigits } from '@/utils/numbers';

/** Returns a mobile number in E.164, or null. A number with no country code is a UAE number. */
export function parseMobile(text: string): string | null {
  const number = parsePhoneNumberFromString(normalizeDigits(text), 'AE');
  return number?.isValid() ? number.number : null;
}

/** "+971 50 123 4567" */
export function formatMobile(mobile: string): string {
  return parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;
}
