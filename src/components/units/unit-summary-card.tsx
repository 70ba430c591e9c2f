import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { UnitSummary } from '@/api/generated';
import { Photo } from '@/components/media/photo';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatUnitTitle } from '@/components/units/unit-labels';
import { radius, spacing } from '@/constants/theme';

interface UnitSummaryCardProps {
  unit: UnitSummary;
  /** Replaces "2-bedroom, B-1204". */
  title?: string;
  /** Replaces the community's name. */
  subtitle?: string;
  /** A status pill. It moves under the text when the row is too narrow. */
  trailing?: ReactNode;
  /** Rows under the summary. */
  children?: ReactNode;
}

export function UnitSummaryCard({
  unit,
  title = formatUnitTitle(unit),
  subtitle = unit.communityName,
  trailing,
  children,
}: UnitSummaryCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Photo fileKey={unit.coverKey} fallbackIcon={House} style={styles.photo} />
        <Row gap="xs" justify="space-between" isFlexible isWrapping>
          <Column style={styles.text}>
            <Text weight="semibold">{title}</Text>
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
          {trailing}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  photo: { width: 56, height: 56, borderRadius: radius.control },
  text: { flexShrink: 1 },
});
