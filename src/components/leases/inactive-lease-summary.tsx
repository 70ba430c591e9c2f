import { router } from 'expo-router';

import type { LeaseDetail } from '@/api/generated';
import { WithdrawApplicationSheet } from '@/components/applications/application-sheets';
import { LeaseStatusCard } from '@/components/leases/lease-status-card';
import { describeBalance } from '@/components/move-out/settlement-labels';
import { PayButton } from '@/components/payments/pay-button';
import { Button, WriteButton } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDate } from '@/utils/dates';

interface DetailProps {
  detail: LeaseDetail;
}

/** The status card of a lease that has not started, has ended, or never went ahead. */
export function InactiveLeaseSummary({ detail }: DetailProps) {
  switch (detail.lease.status) {
    case 'applied':
      return <AppliedCard detail={detail} />;
    case 'approved':
      return <ApprovedCard detail={detail} />;
    case 'renewal_pending':
      return <UpcomingRenewalCard detail={detail} />;
    case 'ended':
      return <EndedCard detail={detail} />;
    default:
      return <ClosedCard detail={detail} />;
  }
}

function AppliedCard({ detail: { lease } }: DetailProps) {
  const withdrawSheet = useDisclosure();
  return (
    <LeaseStatusCard
      lease={lease}
      title="We're reviewing your application"
      message="This home is reserved for you. There's nothing to pay until we approve it."
    >
      <WriteButton label="Withdraw" variant="secondary" onPress={withdrawSheet.open} />
      <WithdrawApplicationSheet {...withdrawSheet.sheetProps} lease={lease} />
    </LeaseStatusCard>
  );
}

function ApprovedCard({ detail: { lease, schedule } }: DetailProps) {
  const deposit = schedule.find(({ kind }) => kind === 'deposit');
  const isDepositDue = deposit?.chargeStatus === 'due';
  return (
    <LeaseStatusCard
      lease={lease}
      title="Your application is approved"
      message={
        isDepositDue
          ? `Pay the deposit by ${formatDate(deposit.dueDate)} to keep this home.`
          : 'Your lease becomes active when you collect the keys.'
      }
    >
      {isDepositDue && deposit.chargeId && (
        <PayButton charge={{ id: deposit.chargeId, amount: deposit.amount }} />
      )}
      <Button
        label="Your move-in"
        variant={isDepositDue ? 'secondary' : 'primary'}
        onPress={() => router.push(`/leases/${lease.id}/move-in`)}
      />
    </LeaseStatusCard>
  );
}

function UpcomingRenewalCard({ detail: { lease } }: DetailProps) {
  return (
    <LeaseStatusCard
      lease={lease}
      title={`Starts on ${formatDate(lease.startDate)}`}
      message={
        lease.approvedAt
          ? "Your renewal is approved. Your deposit carries over, and there's no second move-in."
          : "We're reviewing your renewal. Its instalments can be paid once it's approved."
      }
    >
      <CurrentLeaseButton leaseId={lease.previousLeaseId} />
    </LeaseStatusCard>
  );
}

function EndedCard({ detail: { lease, moveOut, renewal } }: DetailProps) {
  if (moveOut?.settlement) {
    return (
      <LeaseStatusCard
        lease={lease}
        title={`You moved out on ${formatDate(moveOut.vacatingDate)}`}
        message={describeBalance(moveOut.settlement)}
      >
        <Button
          label="View your settlement"
          variant="dark"
          onPress={() => router.push(`/leases/${lease.id}/move-out`)}
        />
      </LeaseStatusCard>
    );
  }
  return (
    <LeaseStatusCard
      lease={lease}
      title={`Ended on ${formatDate(lease.endDate)}`}
      message="You renewed this lease, and your deposit carried over."
    >
      {renewal && (
        <Button
          label="View the following year"
          variant="secondary"
          onPress={() => router.push(`/leases/${renewal.id}`)}
        />
      )}
    </LeaseStatusCard>
  );
}

function ClosedCard({ detail: { lease } }: DetailProps) {
  const noun = lease.previousLeaseId ? 'renewal' : 'application';
  return (
    <LeaseStatusCard
      lease={lease}
      title={`This ${noun} ${lease.rejectReason ? "wasn't approved" : "didn't go ahead"}`}
      message={lease.rejectReason || lease.cancelReason || `You withdrew this ${noun}.`}
    >
      {lease.previousLeaseId ? (
        <CurrentLeaseButton leaseId={lease.previousLeaseId} />
      ) : (
        <Button label="Find a home" onPress={() => router.push('/units')} />
      )}
    </LeaseStatusCard>
  );
}

function CurrentLeaseButton({ leaseId }: { leaseId: string | null }) {
  return (
    <Button
      label="View your current lease"
      variant="secondary"
      onPress={() => router.push(`/leases/${leaseId}`)}
    />
  );
}
