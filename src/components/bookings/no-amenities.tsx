import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { LeaseStatus } from '@/api/generated';
import { AMENITY_ICON } from '@/components/amenities/amenity-photo';
import { AmenityGridSkeleton } from '@/components/bookings/amenity-grid';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import { StateView, type StateViewProps } from '@/components/ui/state-view';
import { useLeases } from '@/queries/use-leases';

export function NoAmenities() {
  const query = useLeases();
  return (
    <InlineQueryState query={query} subject="your lease" skeleton={<AmenityGridSkeleton />}>
      {({ rows }) => <StateView {...buildEmptyState(rows.map((lease) => lease.status))} />}
    </InlineQueryState>
  );
}

function buildEmptyState(leaseStatuses: LeaseStatus[]): StateViewProps {
  if (leaseStatuses.includes('active')) {
    return {
      icon: AMENITY_ICON,
      title: 'Nothing to book yet',
      message: 'Amenities appear here when your community team adds them.',
      action: {
        label: 'Ask the team',
        variant: 'secondary',
        onPress: () => router.push('/enquiries/new'),
      },
    };
  }
  if (leaseStatuses.includes('applied') || leaseStatuses.includes('approved')) {
    return {
      icon: KeyRound,
      title: 'Bookings open when you move in',
      message: "Once you have your keys, you can book your community's amenities here.",
      action: { label: 'See your application', onPress: () => router.navigate('/') },
    };
  }
  return buildNoLeaseState("Residents book their community's pools, courts and halls here.");
}
