import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { UnitSummary } from '@/api/generated';
import { Photo } from '@/components/media/photo';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

export function UnitCoverCard({ unit, children }: { unit: UnitSummary; children: ReactNode }) {
  return (
    <Card isFlush>
      <Photo fileKey={unit.coverKey} fallbackIcon={House} style={styles.cover} />
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { height: 132 }, body: { padding: spacing.lg } });
