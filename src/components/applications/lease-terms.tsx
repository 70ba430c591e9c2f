import type { ReactNode } from 'react';

import type { Lease } from '@/api/generated';
import { formatTerm } from '@/components/leases/lease-labels';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { formatAmount, formatNumber } from '@/utils/numbers';

/** `children` are extra rows. */
export function LeaseTerms({ lease, children }: { lease: Lease; children?: ReactNode }) {
  return (
    <CardList>
      <DetailRow label="Term" value={formatTerm(lease)} />
      <DetailRow label="Annual rent" value={formatAmount(lease.annualRent)} />
      <DetailRow label="Instalments" value={formatNumber(lease.instalments)} />
      <DetailRow label="Deposit" value={formatAmount(lease.depositAmount)} />
      <DetailRow label="Occupants" value={formatNumber(lease.occupants)} />
      {children}
    </CardList>
  );
}
