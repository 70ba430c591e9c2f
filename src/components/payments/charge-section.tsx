import { router } from 'expo-router';

import type { OwnCharge } from '@/api/generated';
import { ChargeRow } from '@/components/payments/charge-row';
import { CardList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';

interface ChargeSectionProps {
  title: string;
  charges: OwnCharge[];
  showsUnitName: boolean;
}

export function hasSeveralUnits(charges: OwnCharge[]): boolean {
  return new Set(charges.map(({ unitName }) => unitName)).size > 1;
}

export function ChargeSection({ title, charges, showsUnitName }: ChargeSectionProps) {
  if (charges.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {charges.map((charge) => (
          <OwnChargeRow key={charge.id} charge={charge} showsUnitName={showsUnitName} />
        ))}
      </CardList>
    </Section>
  );
}

/** A `ChargeRow` that opens the charge, for its payer. */
export function OwnChargeRow({
  charge,
  showsUnitName,
}: {
  charge: OwnCharge;
  showsUnitName: boolean;
}) {
  return (
    <ChargeRow
      charge={charge}
      caption={showsUnitName ? charge.unitName : undefined}
      onPress={() => router.push(`/charges/${charge.id}`)}
    />
  );
}
