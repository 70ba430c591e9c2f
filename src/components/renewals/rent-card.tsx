import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatPrice } from '@/utils/numbers';

interface RentCardProps {
  title: string;
  pillLabel: string;
  /** Undefined until staff have sent an offer. */
  annualRent: number | undefined;
  caption: string;
  children?: ReactNode;
}

/** Next year's rent, on the highlight gradient. */
export function RentCard({ title, pillLabel, annualRent, caption, children }: RentCardProps) {
  return (
    <Card gradient="highlight">
      <Row justify="space-between" isWrapping>
        <Text weight="semibold" role="heading">
          {title}
        </Text>
        <Pill label={pillLabel} tone="plain" />
      </Row>
      <Column>
        {annualRent === undefined ? (
          <Text variant="title">Offer on its way</Text>
        ) : (
          <Text variant="display">{formatPrice(annualRent)}</Text>
        )}
        <Text variant="small" color="slate">
          {caption}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
