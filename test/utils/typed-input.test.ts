import { findFileProblem } from '@/utils/file-limits';
import { parseMobile } from '@/utils/mobile';
import { formatAmount, formatPrice, parseAmount } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';

test.each([
  ['70000.01', 7_000_001],
  ['70,000.01', 7_000_001],
  [' aed 1 250.5 ', 125_050],
  ['٧٠٬٠٠٠٫٠١', 7_000_001],
  ['19.99', 1_999],
  ['1,50', null],
  ['1.234', null],
  ['-5', null],
  ['', null],
])('the amount "%s" is %s fils', (text, expectedFils) => {
  expect(parseAmount(text)).toBe(expectedFils);
});

test.each([
  ['050 123 4567', '+971501234567'],
  ['٠٥٠١٢٣٤٥٦٧', '+971501234567'],
  ['\u202A00971 50-123-4567\u202C', '+971501234567'],
  ['+44 7400 123456', '+447400123456'],
  ['04 234 5678', null],
])('the mobile "%s" is %s', (text, expectedMobile) => {
  expect(parseMobile(text)).toBe(expectedMobile);
});

test('length counts code points after trimming', () => {
  expect(countCharacters(' 🎉 نعم ')).toBe(5);
});

test('an amount that can be paid shows fils', () => {
  expect(formatAmount(3_000_000)).toBe('AED 30,000.00');
});

test('a listing price drops zero fils only', () => {
  expect([formatPrice(9_600_000), formatPrice(9_600_001)]).toEqual(['AED 96,000', 'AED 96,000.01']);
});

test.each([
  [10_485_760, null],
  [10_485_761, 'This file is 10.1 MB. The limit is 10 MB.'],
  [0, 'This file is empty. Choose another one.'],
])('a PDF of %d bytes gives the problem %s', (sizeBytes, expectedProblem) => {
  const file = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

  expect(findFileProblem(file, sizeBytes, true)).toBe(expectedProblem);
});
