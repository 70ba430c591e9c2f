import moment from 'moment';

import type { Amenity } from '@/api/generated';
import { formatDay, formatTime, formatTimeRange, toDubaiTime } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

interface Period {
  start: string;
  end: string;
}

/** "6 am – 9:30 pm", "12 – 10 pm" or "Open 24 hours" */
export function formatOpeningHours(amenity: Pick<Amenity, 'openTime' | 'closeTime'>): string {
  const opening = moment.utc(amenity.openTime, 'HH:mm');
  const closing = moment.utc(amenity.closeTime, 'HH:mm');
  if (opening.isSame(closing)) return 'Open 24 hours';
  const isSameHalfDay = opening.format('a') === closing.format('a') && opening.isBefore(closing);
  const hours = `${opening.format(isSameHalfDay ? 'h:mm' : 'h:mm a')} – ${closing.format('h:mm a')}`;
  return hours.replaceAll(':00', '');
}

/** "90 minutes" or "3 hours" */
export function formatDuration(minutes: number): string {
  const isWholeHours = minutes > 60 && minutes % 60 === 0;
  return isWholeHours ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
}

/** "90 min" or "3 hours", for a half-width field. */
export function formatShortDuration(minutes: number): string {
  return formatDuration(minutes).replace(/minutes?$/, 'min');
}

export function formatGap(minutes: number): string {
  return minutes === 0 ? 'No gap' : formatShortDuration(minutes);
}

/** "Tue 12 Jan, 6:00 – 7:00 pm", or both days in full when they differ. */
export function formatPeriod({ start, end }: Period): string {
  if (toDubaiTime(start).isSame(toDubaiTime(end), 'day')) {
    return `${formatDay(start)}, ${formatTimeRange(start, end)}`;
  }
  return `${formatDay(start)}, ${formatTime(start)} – ${formatDay(end)}, ${formatTime(end)}`;
}
