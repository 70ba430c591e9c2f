import type { ReactNode } from 'react';

import type { Lease } from '@/api/generated';
import { LeaseSummaryCard } from '@/components/leases/lease-summary-card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface LeaseStatusCardProps {
  lease: Lease;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

export function LeaseStatusCard({ lease, title, message, children }: LeaseStatusCardProps) {
  return (
    <LeaseSummaryCard lease={lease}>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      </Column>
      {children}
    </LeaseSummaryCard>
  );
}
