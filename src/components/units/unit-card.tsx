import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import House from 'lucide-react-native/icons/house';
import Ruler from 'lucide-react-native/icons/ruler';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { StyleSheet } from 'react-native';

import type { UnitListing } from '@/api/generated';
import { Photo } from '@/components/media/photo';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatArea, formatAvailability } from '@/components/units/unit-labels';
import { spacing } from '@/constants/theme';
import { formatPrice } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

export function UnitCard({ unit, onPress }: { unit: UnitListing; onPress: () => void }) {
  const name = joinParts(unit.code, unit.communityName);
  const price = formatPrice(unit.annualRent);
  const availability = formatAvailability(unit.availableFromDate);
  const bedrooms = unit.bedrooms === 0 ? 'Studio' : `${unit.bedrooms} bed`;
  const area = formatArea(unit.areaSqft);
  const instalments =
    unit.maxInstalments === 1 ? 'One payment' : `Up to ${unit.maxInstalments} instalments`;

  return (
    <PressableCard
      isFlush
      label={[name, `${price} a year`, bedrooms, area, instalments, availability].join(', ')}
      onPress={onPress}
    >
      <Photo fileKey={unit.coverKey} fallbackIcon={House} style={styles.photo}>
        <Pill label={availability} tone="plain" />
      </Photo>
      <Column gap="xs" style={styles.caption}>
        <Text variant="heading">
          {price}{' '}
          <Text variant="small" color="textSecondary">
            / year
          </Text>
        </Text>
        <Text variant="small" weight="semibold">
          {name}
        </Text>
        <Row isWrapping style={styles.facts}>
          <Fact icon={BedDouble} label={bedrooms} />
          <Fact icon={Ruler} label={area} />
          <Fact icon={WalletCards} label={instalments} />
        </Row>
      </Column>
    </PressableCard>
  );
}

function Fact({ icon, label }: { icon: LucideIcon; label: string }) {
  return (
    <Row gap="xs">
      <Icon icon={icon} size="small" color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, alignItems: 'flex-start', padding: spacing.md },
  caption: { paddingHorizontal: 14, paddingVertical: spacing.md },
  facts: { columnGap: 10, rowGap: spacing.xs },
});
