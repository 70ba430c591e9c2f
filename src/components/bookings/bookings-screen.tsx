import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import { AmenityGrid, AmenityGridSkeleton } from '@/components/bookings/amenity-grid';
import { NoAmenities } from '@/components/bookings/no-amenities';
import { UpcomingBookings } from '@/components/bookings/upcoming-bookings';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { RoundButton } from '@/components/ui/round-button';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useBookingOverview } from '@/queries/use-bookings';

export function BookingsScreen() {
  const query = useBookingOverview();
  return (
    <Screen
      title="Bookings"
      query={query}
      action={
        <RoundButton
          icon={History}
          label="Past bookings"
          onPress={() => router.push('/bookings/past')}
        />
      }
    >
      <QueryState
        query={query}
        subject="your bookings"
        skeleton={
          <>
            <SkeletonRows count={1} />
            <AmenityGridSkeleton />
          </>
        }
      >
        {({ amenities, upcomingBookings }) => (
          <ScrollContent query={query}>
            <UpcomingBookings bookings={upcomingBookings} amenities={amenities} />
            {amenities.length > 0 ? <AmenityGrid amenities={amenities} /> : <NoAmenities />}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
