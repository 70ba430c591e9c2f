import { string } from 'yup';

import { parseMobile } from '@/utils/mobile';
import { formatNumber, parseAmount } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';

interface TextRule {
  max: number;
  min?: number;
  /** The message for an empty value. Without it the field is optional. */
  requiredMessage?: string;
}

export function buildTextSchema({ max, min = 0, requiredMessage }: TextRule) {
  return string()
    .trim()
    .defined()
    .test((value, { createError }) => {
      const length = countCharacters(value);
      if (length === 0) return requiredMessage ? createError({ message: requiredMessage }) : true;
      if (length < min) return createError({ message: `Write at least ${min} characters.` });
      if (length > max) {
        return createError({ message: `Keep it to ${formatNumber(max)} characters or fewer.` });
      }
      return true;
    });
}

export function buildMobileSchema({ isOptional = false } = {}) {
  return string()
    .trim()
    .defined()
    .test(
      'mobile',
      'Enter a mobile number, such as 050 123 4567 or +44 7400 123456.',
      (value) => (isOptional && value === '') || parseMobile(value) !== null,
    );
}

/** Validates a typed AED amount. `toFils` converts the valid text. */
export function buildAmountSchema() {
  return string()
    .defined()
    .test('amount', 'Enter an amount in AED, such as 1,250.50.', (value) =>
      Boolean(parseAmount(value)),
    );
}

export function toFils(validatedText: string): number {
  const fils = parseAmount(validatedText);
  if (fils === null) throw new Error(`validatedText is not an amount: ${validatedText}`);
  return fils;
}

export const fullNameSchema = buildTextSchema({
  min: 2,
  max: 100,
  requiredMessage: 'Enter your full name.',
});
