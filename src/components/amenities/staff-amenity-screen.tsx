import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';

import { AMENITY_NOT_FOUND, AmenityLayout } from '@/components/amenities/amenity-layout';
import { ClosureSection } from '@/components/amenities/closure-section';
import { formatGap } from '@/components/amenities/schedule-format';
import { QueryScreen } from '@/components/layout/query-state';
import { WriteButton } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { ListRow } from '@/components/ui/list-row';
import { useRouteId } from '@/hooks/use-route-id';
import { useStaffAmenity } from '@/queries/use-staff-amenities';
import { formatCount, formatNumber } from '@/utils/numbers';

export function StaffAmenityScreen() {
  const id = useRouteId();
  const query = useStaffAmenity(id);
  return (
    <QueryScreen title="Amenity" query={query} subject="this amenity" notFound={AMENITY_NOT_FOUND}>
      {(amenity) => (
        <AmenityLayout
          amenity={amenity}
          query={query}
          footer={
            <WriteButton
              label="Edit amenity"
              icon={Pencil}
              onPress={() => router.push(`/staff/amenities/${id}/edit`)}
            />
          }
        >
          <CardList>
            <ListRow
              icon={CalendarDays}
              tone="success"
              title="Bookings"
              subtitle={`${formatCount(amenity.todayBookingCount, 'booking')} today`}
              onPress={() => router.push(`/staff/amenities/${id}/bookings`)}
            />
            <DetailRow label="Places per slot" value={formatNumber(amenity.capacity)} />
            <DetailRow label="Gap between slots" value={formatGap(amenity.gapMinutes)} />
          </CardList>
          <ClosureSection amenityId={id} />
        </AmenityLayout>
      )}
    </QueryScreen>
  );
}
