import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import type { UnitAmenity, UnitListing } from '@/api/generated';
import { Photo } from '@/components/media/photo';
import { Chip, HorizontalStrip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  buildInstalmentOptions,
  formatArea,
  formatInstalmentPrice,
} from '@/components/units/unit-labels';
import { colors, radius, spacing } from '@/constants/theme';
import type { PartialUnitDetail } from '@/queries/use-units';
import { countDaysUntil, formatShortDate } from '@/utils/dates';
import { formatPrice } from '@/utils/numbers';

export function UnitFacts({ detail }: { detail: PartialUnitDetail }) {
  const { unit, depositAmount, isAvailable = true } = detail;
  const isReady = countDaysUntil(unit.availableFromDate) <= 0;
  return (
    <Row align="stretch" isWrapping>
      <FactTile icon={Ruler} label="Size" value={formatArea(unit.areaSqft)} />
      {isAvailable && (
        <FactTile
          icon={Calendar}
          label="Available"
          value={isReady ? 'Now' : formatShortDate(unit.availableFromDate)}
        />
      )}
      <FactTile
        icon={ShieldCheck}
        label="Deposit"
        value={depositAmount === undefined ? '…' : formatPrice(depositAmount)}
      />
    </Row>
  );
}

function FactTile({ icon, label, value }: { icon: LucideIcon; label: string; value: string }) {
  return (
    <Column accessible gap="xs" align="flex-start" style={styles.tile}>
      <Icon icon={icon} size="small" color="info" />
      <Column>
        <Text variant="small" weight="semibold">
          {value}
        </Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
    </Column>
  );
}

interface InstalmentSectionProps {
  unit: UnitListing;
  value: number;
  onChange: (instalmentCount: number) => void;
}

export function InstalmentSection({ unit, value, onChange }: InstalmentSectionProps) {
  if (unit.maxInstalments === 1) {
    return (
      <Section title="Pay in one instalment">
        <Text color="textSecondary">The year&apos;s rent is due when your lease starts.</Text>
      </Section>
    );
  }
  return (
    <Section title={`Pay in 1 to ${unit.maxInstalments} instalments`}>
      <Row justify="space-between" isWrapping>
        <Row role="radiogroup" aria-label="Instalments" isWrapping style={styles.chips}>
          {buildInstalmentOptions(unit).map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
        <Text variant="small" color="textSecondary" aria-live="polite">
          {formatInstalmentPrice(unit.annualRent, value)}
        </Text>
      </Row>
    </Section>
  );
}

export function AmenitySection({ amenities }: { amenities: UnitAmenity[] }) {
  if (amenities.length === 0) return null;
  return (
    <Section title="Amenities">
      <HorizontalStrip>
        {amenities.map(({ id, name, photoKey }) => (
          <Column key={id} gap="xs" style={styles.amenity}>
            <Photo fileKey={photoKey} fallbackIcon={Sparkles} style={styles.amenityPhoto} />
            <Text variant="caption" numberOfLines={2}>
              {name}
            </Text>
          </Column>
        ))}
      </HorizontalStrip>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
  chips: { flexShrink: 1, rowGap: spacing.xs },
  amenity: { width: 100 },
  amenityPhoto: { height: 66, borderRadius: radius.control },
});
