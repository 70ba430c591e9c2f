import { countDaysUntil, formatDate, formatTime, formatTimeRange } from '@/utils/dates';

test('days left are counted on the Dubai calendar', () => {
  jest.useFakeTimers({ now: new Date('2027-10-01T20:30Z') });

  expect(countDaysUntil('2027-12-31')).toBe(90);
});

test('a date-only value keeps its day', () => {
  expect(formatDate('2027-04-09')).toBe('9 Apr 2027');
});

test('an instant is shown in Dubai time', () => {
  expect(formatTime('2027-01-15T15:30:00Z')).toBe('7:30\u00A0pm');
});

test.each([
  ['19:30', '22:00', '7:30 – 10:00\u00A0pm'],
  ['08:00', '13:00', '8:00\u00A0am – 1:00\u00A0pm'],
])('%s to %s reads "%s"', (start, end, expectedText) => {
  expect(formatTimeRange(`2027-01-15T${start}+04:00`, `2027-01-15T${end}+04:00`)).toBe(
    expectedText,
  );
});
