import type { Lease, StaffApplication } from '@/api/generated';
import {
  ApproveApplicationSheet,
  CancelLeaseSheet,
  RejectApplicationSheet,
} from '@/components/applications/application-sheets';
import { DepositBanner } from '@/components/applications/deposit-banner';
import { LeaseTerms } from '@/components/applications/lease-terms';
import { ReviewDocuments } from '@/components/applications/review-documents';
import { ScheduleRows } from '@/components/applications/schedule-rows';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { LeaseSummaryCard } from '@/components/leases/lease-summary-card';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { OpenTenancyButton } from '@/components/tenancies/open-tenancy-button';
import { Banner } from '@/components/ui/banner';
import { WriteButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { PersonCard } from '@/components/ui/person-card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRouteId } from '@/hooks/use-route-id';
import { useStaffApplication } from '@/queries/use-applications';
import { countDaysUntil, formatDate } from '@/utils/dates';

export function StaffApplicationScreen() {
  const query = useStaffApplication(useRouteId());
  return (
    <QueryScreen
      title="Application"
      query={query}
      subject="this application"
      summary={<QueueItemSummary />}
    >
      {(review) => <ApplicationReview review={review} query={query} />}
    </QueryScreen>
  );
}

function ApplicationReview({ review, query }: { review: StaffApplication; query: ScreenQuery }) {
  const { lease, applicant, schedule, deposit, documents, decisions } = review;
  const approveSheet = useDisclosure();
  const rejectSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const isOpen = lease.status === 'applied' || lease.status === 'approved';

  function renderActions() {
    if (lease.status === 'applied') {
      return (
        <Row>
          <WriteButton label="Reject" variant="secondary" isFlexible onPress={rejectSheet.open} />
          <WriteButton label="Approve" isFlexible onPress={approveSheet.open} />
        </Row>
      );
    }
    return (
      <Row>
        {lease.status === 'approved' && (
          <WriteButton
            label="Cancel lease"
            variant="danger"
            isFlexible
            onPress={cancelSheet.open}
          />
        )}
        <OpenTenancyButton leaseId={lease.id} isFlexible />
      </Row>
    );
  }

  return (
    <Screen title="Application" query={query} footer={renderActions()}>
      <ScrollContent query={query}>
        <StatusBanner lease={lease} />
        <DepositBanner lease={lease} deposit={deposit} />
        <LeaseSummaryCard lease={lease} />
        <PersonCard person={applicant} />
        <LeaseTerms lease={lease}>
          <DetailRow label="Applied" value={formatDate(lease.createdAt)} />
        </LeaseTerms>
        {isOpen && <ReviewDocuments documents={documents} />}
        <Section title="Rent schedule">
          <Card>
            <ScheduleRows instalments={schedule} />
          </Card>
        </Section>
        <DecisionHistory decisions={decisions} />
      </ScrollContent>
      <ApproveApplicationSheet {...approveSheet.sheetProps} lease={lease} />
      <RejectApplicationSheet {...rejectSheet.sheetProps} lease={lease} />
      <CancelLeaseSheet {...cancelSheet.sheetProps} lease={lease} />
    </Screen>
  );
}

function StatusBanner({ lease }: { lease: Lease }) {
  if (lease.rejectReason) return <Banner title="Rejected." message={lease.rejectReason} />;
  if (lease.cancelReason) return <Banner title="Cancelled." message={lease.cancelReason} />;
  if (lease.status === 'cancelled') return <Banner message="The applicant withdrew." />;
  if (lease.status === 'applied' && countDaysUntil(lease.startDate) < 0) {
    return (
      <Banner
        tone="warning"
        title="The start date has passed."
        message={`If you approve, rent still runs from ${formatDate(lease.startDate)}.`}
      />
    );
  }
  return null;
}
