import type { Lease, RenewalReview } from '@/api/generated';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { formatHome, formatRent, formatTerm } from '@/components/leases/lease-labels';
import { LEASE_STATUS_PILLS } from '@/components/leases/lease-pills';
import { LeaseSchedule } from '@/components/leases/lease-schedule';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { RentCard } from '@/components/renewals/rent-card';
import { describeRentChange } from '@/components/renewals/rent-change';
import { ResidentStandingCard } from '@/components/renewals/resident-standing-card';
import { OpenTenancyButton } from '@/components/tenancies/open-tenancy-button';
import { Banner } from '@/components/ui/banner';
import { WriteButton } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { Row } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRouteId } from '@/hooks/use-route-id';
import { useApproveRenewal, useRejectRenewal, useRenewalReview } from '@/queries/use-renewals';
import { formatDate } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';
import { formatAmount } from '@/utils/numbers';

const TITLE = 'Renewal';

export function StaffRenewalScreen() {
  const query = useRenewalReview(useRouteId());
  return (
    <QueryScreen title={TITLE} query={query} subject="this renewal" summary={<QueueItemSummary />}>
      {(review) => (
        <Screen
          title={TITLE}
          query={query}
          footer={
            isUndecided(review.lease) ? (
              <DecisionButtons renewal={review.lease} />
            ) : (
              <OpenTenancyButton leaseId={review.lease.previousLeaseId ?? review.lease.id} />
            )
          }
        >
          <ScrollContent query={query}>
            <ReviewContent review={review} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

function isUndecided({ status, approvedAt }: Lease): boolean {
  return status === 'renewal_pending' && approvedAt === null;
}

function getStatusLabel(renewal: Lease): string {
  if (renewal.status === 'renewal_pending') return renewal.approvedAt ? 'Approved' : 'To review';
  return renewal.status === 'cancelled' ? 'Withdrawn' : LEASE_STATUS_PILLS[renewal.status].label;
}

function ReviewContent({ review }: { review: RenewalReview }) {
  const { lease, previousAnnualRent, standing, schedule, decisions } = review;
  return (
    <>
      <ResidentStandingCard standing={standing} />
      <RentCard
        title="Accepted offer"
        pillLabel={getStatusLabel(lease)}
        annualRent={lease.annualRent}
        caption={describeRentChange(previousAnnualRent, lease.annualRent)}
      />
      <CardList>
        <DetailRow label="Home" value={formatHome(lease.unit)} />
        <DetailRow label="New term" value={formatTerm(lease)} />
        <DetailRow label="Deposit carried over" value={formatAmount(lease.depositAmount)} />
      </CardList>
      {isUndecided(lease) && (
        <Banner message={`Unless you reject it, it starts on ${formatDate(lease.startDate)}.`} />
      )}
      <LeaseSchedule schedule={schedule} />
      <DecisionHistory decisions={decisions} />
    </>
  );
}

function DecisionButtons({ renewal }: { renewal: Lease }) {
  const approval = useApproveRenewal(renewal.id);
  const rejection = useRejectRenewal(renewal.id);
  const approveSheet = useDisclosure();
  const rejectSheet = useDisclosure();

  async function approveRenewal() {
    await approval.mutateAsync();
    showSuccess('Renewal approved');
  }

  async function rejectRenewal(reason: string) {
    await rejection.mutateAsync(reason);
    showSuccess('Renewal rejected');
  }

  return (
    <Row>
      <WriteButton label="Reject" variant="secondary" isFlexible onPress={rejectSheet.open} />
      <WriteButton label="Approve" isFlexible onPress={approveSheet.open} />
      <ConfirmSheet
        {...approveSheet.sheetProps}
        title="Approve this renewal?"
        message={`This bills ${formatRent(renewal)}. The resident can no longer withdraw.`}
        confirmLabel="Approve renewal"
        onConfirm={approveRenewal}
      />
      <ReasonSheet
        {...rejectSheet.sheetProps}
        title="Reject this renewal?"
        message="The current lease stays as it is. The resident reads your reason."
        submitLabel="Reject renewal"
        onSubmit={rejectRenewal}
      />
    </Row>
  );
}
