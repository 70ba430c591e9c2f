import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Amenity } from '@/api/generated';
import { AmenityPhoto } from '@/components/amenities/amenity-photo';
import { formatOpeningHours } from '@/components/amenities/schedule-format';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { SkeletonBlock, SkeletonLines } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';

const PHOTO_HEIGHT = 124;

export function getCommunityNames(amenities: Amenity[]): string[] {
  return [...new Set(amenities.map((amenity) => amenity.communityName))];
}

/** A resident with homes in several communities gets a section for each. */
export function AmenityGrid({ amenities }: { amenities: Amenity[] }) {
  const communityNames = getCommunityNames(amenities);
  return communityNames.map((communityName) => (
    <Section
      key={communityName}
      title={communityNames.length > 1 ? `Book at ${communityName}` : 'Book an amenity'}
    >
      <Grid columnCount={2} gap="md">
        {amenities
          .filter((amenity) => amenity.communityName === communityName)
          .map((amenity) => (
            <AmenityTile key={amenity.id} amenity={amenity} />
          ))}
      </Grid>
    </Section>
  ));
}

function AmenityTile({ amenity }: { amenity: Amenity }) {
  const hours = formatOpeningHours(amenity);
  return (
    <Touchable
      label={`${amenity.name}, ${hours}`}
      onPress={() => router.push(`/amenities/${amenity.id}`)}
    >
      <AmenityPhoto amenity={amenity} style={styles.photo} />
      <Text weight="semibold" numberOfLines={2}>
        {amenity.name}
      </Text>
      <Text variant="small" color="textSecondary">
        {hours}
      </Text>
    </Touchable>
  );
}

export function AmenityGridSkeleton() {
  return (
    <Grid columnCount={2} gap="md">
      {Array.from({ length: 4 }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock height={PHOTO_HEIGHT} borderRadius={radius.card} />
          <SkeletonLines />
        </Column>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT, marginBottom: spacing.sm, borderRadius: radius.card },
});
