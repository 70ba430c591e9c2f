import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { StaffAmenity } from '@/api/generated';
import { AMENITY_ICON, AmenityPhoto } from '@/components/amenities/amenity-photo';
import { formatOpeningHours } from '@/components/amenities/schedule-format';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { PressableCard } from '@/components/ui/card';
import { CommunityFilterChip } from '@/components/ui/community-filter-chip';
import { Pill, type PillContent } from '@/components/ui/pill';
import { RoundButton } from '@/components/ui/round-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import { useStaffCommunities } from '@/queries/use-communities';
import { useStaffAmenities } from '@/queries/use-staff-amenities';
import { formatCount } from '@/utils/numbers';

function openEditor() {
  router.push('/staff/amenities/new');
}

export function StaffAmenitiesScreen() {
  const [communityId, setCommunityId] = useState<string>();
  const query = useStaffAmenities(communityId);
  const hasSeveralCommunities = (useStaffCommunities().data?.length ?? 0) > 1;

  return (
    <Screen
      title="Amenities"
      query={query}
      action={
        <RoundButton icon={Plus} label="New amenity" variant="primary" onPress={openEditor} />
      }
      toolbar={
        hasSeveralCommunities && (
          <Row>
            <CommunityFilterChip value={communityId} onChange={setCommunityId} />
          </Row>
        )
      }
    >
      <PagedList
        query={query}
        subject="the amenities"
        empty={{
          icon: AMENITY_ICON,
          title: 'No amenities yet',
          message: 'Add a court, pool or hall, and residents can book it at once.',
          action: { label: 'Add an amenity', onPress: openEditor },
        }}
        renderRow={(amenity) => (
          <AmenityCard amenity={amenity} showsCommunity={hasSeveralCommunities} />
        )}
      />
    </Screen>
  );
}

interface AmenityCardProps {
  amenity: StaffAmenity;
  showsCommunity: boolean;
}

function AmenityCard({ amenity, showsCommunity }: AmenityCardProps) {
  const hours = formatOpeningHours(amenity);
  const captions = showsCommunity ? [amenity.communityName, hours] : [hours];
  const pill = buildTodayPill(amenity);
  return (
    <PressableCard
      label={[amenity.name, ...captions, pill.label].join(', ')}
      isFlush
      style={styles.card}
      onPress={() => router.push(`/staff/amenities/${amenity.id}`)}
    >
      <AmenityPhoto amenity={amenity} style={styles.photo} />
      <Column isFlexible gap="sm" align="flex-start">
        <Column>
          <Text weight="semibold">{amenity.name}</Text>
          {captions.map((caption) => (
            <Text key={caption} variant="small" color="textSecondary">
              {caption}
            </Text>
          ))}
        </Column>
        <Pill {...pill} />
      </Column>
    </PressableCard>
  );
}

function buildTodayPill({ isClosed, todayBookingCount }: StaffAmenity): PillContent {
  if (isClosed) return { label: 'Closed now', tone: 'warning' };
  if (todayBookingCount === 0) return { label: 'No bookings today' };
  return { label: `${formatCount(todayBookingCount, 'booking')} today`, tone: 'success' };
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  photo: { width: 84, height: 84, borderRadius: radius.control },
});
