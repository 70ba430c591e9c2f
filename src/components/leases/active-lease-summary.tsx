import { router } from 'expo-router';

import type { LeaseDetail } from '@/api/generated';
import { formatDaysLeft } from '@/components/leases/lease-labels';
import { getLeaseStage } from '@/components/leases/lease-stage';
import { LeaseStatusCard } from '@/components/leases/lease-status-card';
import { OfferActions } from '@/components/renewals/offer-actions';
import { OfferCard } from '@/components/renewals/offer-card';
import { PendingRenewalCard } from '@/components/renewals/pending-renewal-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatPrice } from '@/utils/numbers';

interface DetailProps {
  detail: LeaseDetail;
}

export function ActiveLeaseSummary({ detail }: DetailProps) {
  const stage = getLeaseStage(detail);
  if (stage === 'moving_out') return <MoveOutCard detail={detail} />;
  if (stage === 'renewing') return <PendingRenewalCard detail={detail} />;
  return (
    <>
      <Warnings detail={detail} />
      {stage === 'mid_term' ? (
        <MidTermCard detail={detail} />
      ) : (
        <OfferCard detail={detail}>
          <OfferActions detail={detail} />
        </OfferCard>
      )}
    </>
  );
}

function Warnings({ detail: { lease, renewal, moveOut } }: DetailProps) {
  return (
    <>
      {countDaysUntil(lease.endDate) < 0 && (
        <Banner
          tone="warning"
          title={`Your term ended on ${formatDate(lease.endDate)}.`}
          message="Renew it, or tell us when you're moving out."
        />
      )}
      {renewal?.status === 'rejected' && (
        <Banner tone="danger" title="Renewal not approved." message={renewal.rejectReason} />
      )}
      {moveOut?.status === 'rejected' && (
        <Banner tone="warning" title="Move-out not going ahead." message={moveOut.rejectReason} />
      )}
    </>
  );
}

function MidTermCard({ detail: { lease, offer, renewalWindowStartDate } }: DetailProps) {
  const elapsedDayCount = Math.max(-countDaysUntil(lease.startDate), 0);
  const progress = elapsedDayCount / (elapsedDayCount + countDaysUntil(lease.endDate));
  const windowStart = formatDate(renewalWindowStartDate);
  return (
    <LeaseStatusCard
      lease={lease}
      title={formatDaysLeft(lease.endDate)}
      message={
        offer
          ? `Your offer for next year is ${formatPrice(offer.annualRent)}. You can answer from ${windowStart}.`
          : `Renewal opens on ${windowStart}.`
      }
    >
      <ProgressBar progress={progress} label="Term elapsed" />
    </LeaseStatusCard>
  );
}

function MoveOutCard({ detail: { lease, moveOut } }: DetailProps) {
  if (!moveOut) return null;
  return (
    <LeaseStatusCard
      lease={lease}
      title={`Moving out on ${formatDate(moveOut.vacatingDate)}`}
      message={
        moveOut.status === 'scheduled'
          ? 'Your date is booked. We settle your account once the keys are back.'
          : "We'll confirm your date soon."
      }
    >
      <Button
        label="View your move-out"
        variant="dark"
        onPress={() => router.push(`/leases/${lease.id}/move-out`)}
      />
    </LeaseStatusCard>
  );
}
