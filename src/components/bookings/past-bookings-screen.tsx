import History from 'lucide-react-native/icons/history';

import { BOOKING_STATUS_PILLS, BookingRow } from '@/components/bookings/booking-row';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { Pill } from '@/components/ui/pill';
import { usePastBookings } from '@/queries/use-bookings';
import { goBack } from '@/utils/navigation';

export function PastBookingsScreen() {
  const query = usePastBookings();
  return (
    <Screen title="Past bookings" query={query}>
      <PagedList
        query={query}
        subject="your past bookings"
        isGrouped
        empty={{
          icon: History,
          title: 'No past bookings',
          message: "Bookings appear here once they're over or cancelled.",
          action: { label: 'Back to Bookings', variant: 'secondary', onPress: goBack },
        }}
        renderRow={(booking) => (
          <BookingRow
            booking={booking}
            tone="neutral"
            trailing={
              booking.status === 'cancelled' && <Pill {...BOOKING_STATUS_PILLS.cancelled} />
            }
          />
        )}
      />
    </Screen>
  );
}
