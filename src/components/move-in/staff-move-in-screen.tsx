import type { StaffMoveIn } from '@/api/generated';
import { DepositBanner } from '@/components/applications/deposit-banner';
import { LeaseTerms } from '@/components/applications/lease-terms';
import { ReviewDocuments } from '@/components/applications/review-documents';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { isOpenMove } from '@/components/leases/lease-stage';
import { KeyDateCard } from '@/components/move-in/key-date-card';
import {
  HandOverSheet,
  RejectMoveInSheet,
  ScheduleMoveInSheet,
} from '@/components/move-in/move-in-sheets';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { OpenTenancyButton } from '@/components/tenancies/open-tenancy-button';
import { WriteButton } from '@/components/ui/button';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { PersonCard } from '@/components/ui/person-card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRouteId } from '@/hooks/use-route-id';
import { useStaffMoveIn } from '@/queries/use-move-ins';

export function StaffMoveInScreen() {
  const query = useStaffMoveIn(useRouteId());
  return (
    <QueryScreen
      title="Move-in"
      query={query}
      subject="this move-in"
      summary={<QueueItemSummary />}
    >
      {(review) => <MoveInReview review={review} query={query} />}
    </QueryScreen>
  );
}

function MoveInReview({ review, query }: { review: StaffMoveIn; query: ScreenQuery }) {
  const { moveRequest, lease, tenant, deposit, documents, decisions } = review;
  const scheduleSheet = useDisclosure();
  const rejectSheet = useDisclosure();
  const handOverSheet = useDisclosure();
  const isOpen = isOpenMove(moveRequest);
  const isUndecided = moveRequest.status === 'submitted';

  const footer = isOpen ? (
    <Row>
      <WriteButton
        label="Reject"
        variant="secondary"
        isFlexible={isUndecided}
        onPress={rejectSheet.open}
      />
      {isUndecided ? (
        <WriteButton label="Approve" isFlexible onPress={scheduleSheet.open} />
      ) : (
        <WriteButton
          label="Hand over keys"
          isFlexible
          isDisabled={deposit?.status !== 'paid'}
          onPress={handOverSheet.open}
        />
      )}
    </Row>
  ) : (
    <OpenTenancyButton leaseId={lease.id} />
  );

  return (
    <Screen title="Move-in" query={query} footer={footer}>
      <ScrollContent query={query}>
        {isOpen && <DepositBanner lease={lease} deposit={deposit} />}
        <KeyDateCard moveIn={moveRequest} />
        <UnitSummaryCard unit={lease.unit} />
        <PersonCard person={tenant} />
        {isOpen && <ReviewDocuments documents={documents} isContractExpected />}
        <Section title="Terms">
          <LeaseTerms lease={lease}>
            <DetailRow label="Utilities and contract" value="Confirmed by the tenant" />
          </LeaseTerms>
        </Section>
        <DecisionHistory decisions={decisions} />
      </ScrollContent>
      <ScheduleMoveInSheet {...scheduleSheet.sheetProps} review={review} />
      <RejectMoveInSheet {...rejectSheet.sheetProps} review={review} />
      <HandOverSheet {...handOverSheet.sheetProps} review={review} />
    </Screen>
  );
}
