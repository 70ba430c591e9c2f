import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { AMENITY_NOT_FOUND } from '@/components/amenities/amenity-layout';
import { DayStrip } from '@/components/amenities/day-strip';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { Avatar } from '@/components/ui/avatar';
import { CallButton } from '@/components/ui/call-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useRouteId } from '@/hooks/use-route-id';
import { useDayBookings, useStaffAmenity } from '@/queries/use-staff-amenities';
import { addDays, formatDay, formatTimeRange, getToday } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

/** Today and the 30 days that residents can book. */
const DAY_COUNT = 31;

export function DayBookingsScreen() {
  const id = useRouteId();
  const amenity = useStaffAmenity(id).data;
  const [date, setDate] = useState(getToday);
  const query = useDayBookings(id, date);
  const bookingCount = query.data?.count ?? 0;
  const dates = Array.from({ length: DAY_COUNT }, (_, offset) => addDays(getToday(), offset));

  return (
    <Screen
      title={amenity?.name ?? 'Bookings'}
      query={query}
      toolbar={<DayStrip dates={dates} value={date} onChange={setDate} />}
    >
      <PagedList
        query={query}
        subject="the bookings"
        notFound={AMENITY_NOT_FOUND}
        isGrouped
        header={
          bookingCount > 0 && (
            <Section title={`${formatCount(bookingCount, 'booking')} on ${formatDay(date)}`} />
          )
        }
        empty={{
          icon: CalendarDays,
          title: `No bookings on ${formatDay(date)}`,
          message: 'Choose another day above. New bookings appear here as they are made.',
        }}
        renderRow={({ user, start, end }) => (
          <ListRow
            leading={<Avatar name={user.fullName} />}
            title={formatTimeRange(start, end)}
            subtitle={user.fullName}
            trailing={<CallButton person={user} />}
          />
        )}
      />
    </Screen>
  );
}
