import moment, { type Moment } from 'moment';

export const TIME_ZONE = 'Asia/Dubai';
/** The API's format for a date with no time. */
export const DATE_FORMAT = 'YYYY-MM-DD';

// Dubai has no daylight saving time.
const UTC_OFFSET = '+04:00';
// The no-break space keeps "am" or "pm" on the line of its time.
const TIME_FORMAT = 'h:mm\u00A0a';

type DateInput = string | Date | Moment;

/** Returns an instant in Dubai time. A date-only value becomes that day's start in Dubai. */
export function toDubaiTime(value: DateInput): Moment {
  const isDateOnly = typeof value === 'string' && value.length === DATE_FORMAT.length;
  return moment(isDateOnly ? `${value}T00:00${UTC_OFFSET}` : value).utcOffset(UTC_OFFSET);
}

export function getNow(): Moment {
  return toDubaiTime(new Date());
}

export function getToday(): string {
  return getNow().format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return toDubaiTime(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the calendar days from today to `value`: negative in the past. */
export function countDaysUntil(value: DateInput): number {
  return toDubaiTime(value).startOf('day').diff(getNow().startOf('day'), 'days');
}

export function isPast(value: DateInput): boolean {
  return toDubaiTime(value).isSameOrBefore(getNow());
}

/** "9 Apr 2027" */
export function formatDate(value: DateInput): string {
  return toDubaiTime(value).format('D MMM YYYY');
}

/** "9 Apr" in the current year, otherwise "9 Apr 2028". */
export function formatShortDate(value: DateInput): string {
  const date = toDubaiTime(value);
  return date.isSame(getNow(), 'year') ? date.format('D MMM') : formatDate(date);
}

/** "Fri 15 Jan" */
export function formatDay(value: DateInput): string {
  return `${toDubaiTime(value).format('ddd')} ${formatShortDate(value)}`;
}

/** "7:30 pm" */
export function formatTime(value: DateInput): string {
  return toDubaiTime(value).format(TIME_FORMAT);
}

/** "10 Jan 2027, 6:41 pm" */
export function formatDateTime(value: DateInput): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "7:30 – 10:00 pm" or "8:00 am – 1:00 pm" */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  const startTime = toDubaiTime(start);
  const isSameHalfDay = startTime.format('L a') === toDubaiTime(end).format('L a');
  return `${startTime.format(isSameHalfDay ? 'h:mm' : TIME_FORMAT)} – ${formatTime(end)}`;
}

/** "Just now", "2 hours ago", or the date once a week has passed. */
export function formatAge(value: DateInput): string {
  const time = toDubaiTime(value);
  if (getNow().diff(time, 'minutes') < 1) return 'Just now';
  return getNow().diff(time, 'days') < 7
    ? time.fromNow().replace(/^an? /, '1 ')
    : formatShortDate(time);
}

/** "Today", "Tomorrow", "In 5 days", "Yesterday" or "5 days ago" */
export function formatRelativeDay(value: DateInput): string {
  const dayCount = countDaysUntil(value);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
}
