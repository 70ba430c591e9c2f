import type { MoveOutReview, Settlement } from '@/api/generated';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { BalanceCard } from '@/components/move-out/balance-card';
import { CompleteMoveOutScreen } from '@/components/move-out/complete-move-out-screen';
import { MoveOutSummaryCard } from '@/components/move-out/move-out-summary-card';
import { SettlementPreview } from '@/components/move-out/settlement-preview';
import { SettlementStatement } from '@/components/move-out/settlement-statement';
import { VacatingDateSheet } from '@/components/move-out/vacating-date-sheet';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { OpenTenancyButton } from '@/components/tenancies/open-tenancy-button';
import { WriteButton } from '@/components/ui/button';
import { DecisionHistory } from '@/components/ui/decision-history';
import { PersonCard } from '@/components/ui/person-card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRouteId } from '@/hooks/use-route-id';
import { useMoveOutReview, useRejectMoveOut, useSettlementPreview } from '@/queries/use-move-outs';
import { formatDate } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';

const TITLE = 'Move-out';

export function StaffMoveOutScreen() {
  const query = useMoveOutReview(useRouteId());

  function renderReview(review: MoveOutReview) {
    const { moveOut, tenancy, decisions } = review;
    if (moveOut.status === 'scheduled') {
      return <CompleteMoveOutScreen title={TITLE} query={query} review={review} />;
    }
    const isUndecided = moveOut.status === 'submitted';
    return (
      <Screen
        title={TITLE}
        query={query}
        footer={
          isUndecided ? (
            <DecisionButtons review={review} />
          ) : (
            <OpenTenancyButton leaseId={tenancy.lease.id} />
          )
        }
      >
        <ScrollContent query={query}>
          <PersonCard person={tenancy.resident} />
          <MoveOutSummaryCard lease={tenancy.lease} moveOut={moveOut} />
          {isUndecided && <SettlementEstimate review={review} />}
          {moveOut.settlement && <FinalSettlement settlement={moveOut.settlement} />}
          <DecisionHistory decisions={decisions} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={query} subject="this move-out" summary={<QueueItemSummary />}>
      {renderReview}
    </QueryScreen>
  );
}

function SettlementEstimate({ review }: { review: MoveOutReview }) {
  const preview = useSettlementPreview(review.moveOut, []);
  return <SettlementPreview title="Settlement so far" query={preview} />;
}

function FinalSettlement({ settlement }: { settlement: Settlement }) {
  return (
    <Section title="Settlement">
      <BalanceCard settlement={settlement} caption={describeNextStep(settlement)} />
      <SettlementStatement settlement={settlement} />
    </Section>
  );
}

function describeNextStep({ balance, refundSentAt }: Settlement): string {
  if (refundSentAt) return `Sent on ${formatDate(refundSentAt)}.`;
  if (balance > 0) return 'An administrator sends it from the back office.';
  return balance < 0 ? "It was added to the resident's charges." : 'Nothing is owed either way.';
}

function DecisionButtons({ review }: { review: MoveOutReview }) {
  const rejection = useRejectMoveOut(review.moveOut.id);
  const scheduleSheet = useDisclosure();
  const rejectSheet = useDisclosure();

  async function rejectNotice(reason: string) {
    await rejection.mutateAsync(reason);
    showSuccess('Move-out rejected');
  }

  return (
    <Row>
      <WriteButton label="Reject" variant="secondary" isFlexible onPress={rejectSheet.open} />
      <WriteButton label="Schedule" isFlexible onPress={scheduleSheet.open} />
      <VacatingDateSheet
        {...scheduleSheet.sheetProps}
        title="Schedule the move-out"
        review={review}
      />
      <ReasonSheet
        {...rejectSheet.sheetProps}
        title="Reject this move-out?"
        message="The lease carries on. The resident reads your reason and can give notice again."
        submitLabel="Reject move-out"
        onSubmit={rejectNotice}
      />
    </Row>
  );
}
