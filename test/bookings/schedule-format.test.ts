import {
  formatDuration,
  formatOpeningHours,
  formatPeriod,
} from '@/components/amenities/schedule-format';

test.each([
  ['06:00:00', '21:00:00', '6 am – 9 pm'],
  ['12:00:00', '22:30:00', '12 – 10:30 pm'],
  ['10:00:00', '02:00:00', '10 am – 2 am'],
  ['06:00:00', '06:00:00', 'Open 24 hours'],
])('hours from %s to %s read "%s"', (openTime, closeTime, expectedText) => {
  expect(formatOpeningHours({ openTime, closeTime })).toBe(expectedText);
});

test.each([
  [60, '60 minutes'],
  [90, '90 minutes'],
  [180, '3 hours'],
])('%d minutes read "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('a period past midnight in Dubai names both days', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00:00Z') });

  expect(formatPeriod({ start: '2027-01-12T19:00:00Z', end: '2027-01-12T21:00:00Z' })).toBe(
    'Tue 12 Jan, 11:00\u00A0pm – Wed 13 Jan, 1:00\u00A0am',
  );
});
