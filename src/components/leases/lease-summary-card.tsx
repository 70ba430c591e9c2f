import type { ReactNode } from 'react';

import type { Lease } from '@/api/generated';
import { LEASE_STATUS_PILLS } from '@/components/leases/lease-pills';
import { Divider } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';

interface LeaseSummaryCardProps {
  lease: Pick<Lease, 'unit' | 'status'>;
  children?: ReactNode;
}

/** The lease's unit and status, with `children` under a divider. */
export function LeaseSummaryCard({ lease, children }: LeaseSummaryCardProps) {
  return (
    <UnitSummaryCard unit={lease.unit} trailing={<Pill {...LEASE_STATUS_PILLS[lease.status]} />}>
      {children && <Divider />}
      {children}
    </UnitSummaryCard>
  );
}
