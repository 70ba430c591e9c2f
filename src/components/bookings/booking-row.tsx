import type { ReactNode } from 'react';

import type { Booking, BookingStatus } from '@/api/generated';
import { DateTile } from '@/components/ui/date-tile';
import { ListRow } from '@/components/ui/list-row';
import type { PillContent } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { countDaysUntil, formatTimeRange, toDubaiTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';

export const BOOKING_STATUS_PILLS: Record<BookingStatus, PillContent> = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

interface BookingRowProps {
  booking: Booking;
  tone: Tone;
  showsCommunity?: boolean;
  trailing?: ReactNode;
}

export function BookingRow({ booking, tone, showsCommunity, trailing }: BookingRowProps) {
  const { start, end } = booking;
  const day = countDaysUntil(start) === 0 ? 'Today' : toDubaiTime(start).format('ddd');
  const times = formatTimeRange(start, end);
  return (
    <ListRow
      leading={<DateTile date={start} tone={tone} />}
      title={booking.amenityName}
      subtitle={joinParts(`${day} ${times}`, showsCommunity && booking.communityName)}
      trailing={trailing}
    />
  );
}
