import type { ReactNode } from 'react';

import type { Lease } from '@/api/generated';
import { LEASE_STATUS_PILLS } from '@/components/leases/lease-pills';
import { Divider } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';

interface LeaseStatusCardProps {
  lease: Lease;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

export function LeaseStatusCard({ lease, title, message, children }: LeaseStatusCardProps) {
  return (
    <UnitSummaryCard unit={lease.unit} trailing={<Pill {...LEASE_STATUS_PILLS[lease.status]} />}>
      <Divider />
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      </Column>
      {children}
    </UnitSummaryCard>
  );
}
