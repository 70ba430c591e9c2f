import type { ReactNode } from 'react';

import type { LeaseDetail } from '@/api/generated';
import { formatDaysLeft } from '@/components/leases/lease-labels';
import { RentCard } from '@/components/renewals/rent-card';
import { describeRentChange } from '@/components/renewals/rent-change';
import { formatDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

export function OfferCard({ detail, children }: { detail: LeaseDetail; children?: ReactNode }) {
  const { lease, offer, nextTerm } = detail;
  return (
    <RentCard
      title={offer?.declinedAt ? 'You declined this offer' : 'Stay another year'}
      pillLabel={formatDaysLeft(lease.endDate)}
      annualRent={offer?.annualRent}
      caption={
        offer
          ? joinParts(
              describeRentChange(lease.annualRent, offer.annualRent),
              `from ${formatDate(nextTerm.startDate)}`,
            )
          : "We're preparing next year's rent, and we'll tell you as soon as it's ready."
      }
    >
      {children}
    </RentCard>
  );
}
