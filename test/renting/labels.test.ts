import { describeMissingDocuments } from '@/components/applications/missing-documents';
import { buildSearchParams, formatRentRange, NO_FILTERS } from '@/components/units/unit-filters';
import { formatInstalmentPrice } from '@/components/units/unit-labels';

test('the studio filter is sent as zero bedrooms', () => {
  expect(buildSearchParams({ ...NO_FILTERS, bedrooms: 0 })).toEqual({ bedrooms: 0 });
});

test('typed rents are sent as fils', () => {
  expect(buildSearchParams({ ...NO_FILTERS, minRent: '70,000.01', maxRent: '٩٠٠٠٠' })).toEqual({
    minRent: 7_000_001,
    maxRent: 9_000_000,
  });
});

test.each([
  ['', '', undefined],
  ['', '130000', 'Up to 130k'],
  ['72,500', '', 'From 72,500'],
  ['70000', '130000', '70k – 130k'],
])('the rent range from "%s" to "%s" reads %s', (minRent, maxRent, expectedLabel) => {
  expect(formatRentRange({ ...NO_FILTERS, minRent, maxRent })).toBe(expectedLabel);
});

test.each([
  [120_000_00, 4, 'AED 30,000 each'],
  [100_000_01, 3, 'About AED 33,333 each'],
  [120_000_00, 1, 'One payment'],
])('a rent of %d fils in %d instalments reads %s', (annualRent, count, expectedLabel) => {
  expect(formatInstalmentPrice(annualRent, count)).toBe(expectedLabel);
});

test('the document warning names only the missing types', () => {
  expect(
    describeMissingDocuments([{ type: 'passport' }], ['passport', 'visa', 'emirates_id']),
  ).toBe('No visa or Emirates ID yet.');
});
