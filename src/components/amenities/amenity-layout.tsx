import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet } from 'react-native';

import type { Amenity } from '@/api/generated';
import { AMENITY_ICON } from '@/components/amenities/amenity-photo';
import { formatDuration, formatOpeningHours } from '@/components/amenities/schedule-format';
import { PhotoScreen } from '@/components/layout/photo-screen';
import type { ScreenProps } from '@/components/layout/screen';
import { CoverPhoto } from '@/components/media/cover-photo';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

const HERO_RATIO = 0.29;

export const AMENITY_NOT_FOUND = {
  title: "This amenity isn't available",
  message: "It isn't part of any of your communities.",
};

interface AmenityLayoutProps extends Pick<ScreenProps, 'action' | 'footer' | 'query' | 'children'> {
  amenity: Amenity;
}

/** An amenity's photo under a panel that starts with its name and hours. */
export function AmenityLayout({ amenity, children, ...screenProps }: AmenityLayoutProps) {
  return (
    <PhotoScreen
      {...screenProps}
      title={amenity.name}
      heroRatio={HERO_RATIO}
      hero={<CoverPhoto fileKey={amenity.photoKey} fallbackIcon={AMENITY_ICON} />}
    >
      <Column gap="xs">
        <Text variant="title" role="heading">
          {amenity.name}
        </Text>
        <Row isWrapping style={styles.facts}>
          <Fact icon={Clock} text={formatDuration(amenity.slotMinutes)} />
          <Fact icon={Sun} text={formatOpeningHours(amenity)} />
          <Fact icon={MapPin} text={amenity.communityName} />
        </Row>
      </Column>
      {children}
    </PhotoScreen>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon icon={icon} size="small" color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: spacing.md, rowGap: spacing.xs },
  fact: { flexShrink: 1 },
});
