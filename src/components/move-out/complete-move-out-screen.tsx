import Ban from 'lucide-react-native/icons/ban';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import type { MoveOutReview, SettlementLine } from '@/api/generated';
import { DiscardGuard } from '@/components/form/discard-guard';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { DeductionsSection } from '@/components/move-out/deductions-section';
import { MoveOutSummaryCard } from '@/components/move-out/move-out-summary-card';
import { SettlementPreview } from '@/components/move-out/settlement-preview';
import { VacatingDateSheet } from '@/components/move-out/vacating-date-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import { WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DecisionHistory } from '@/components/ui/decision-history';
import { PersonCard } from '@/components/ui/person-card';
import { RoundButton } from '@/components/ui/round-button';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import {
  useCancelMoveOut,
  useCompleteMoveOut,
  useSettlementPreview,
} from '@/queries/use-move-outs';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';
import { formatAmount } from '@/utils/numbers';

interface CompleteMoveOutScreenProps {
  title: string;
  query: ScreenQuery;
  review: MoveOutReview;
}

/** A scheduled move-out, where staff itemise deductions and settle the account. */
export function CompleteMoveOutScreen({ title, query, review }: CompleteMoveOutScreenProps) {
  const { moveOut, tenancy, decisions } = review;
  const [deductions, setDeductions] = useState<SettlementLine[]>([]);
  const preview = useSettlementPreview(moveOut, deductions);
  const completion = useCompleteMoveOut(moveOut.id);
  const confirmSheet = useDisclosure();
  const balance = preview.isPlaceholderData ? undefined : preview.data?.balance;

  async function completeMoveOut(expectedBalance: number) {
    await completion.mutateAsync({ deductions, expectedBalance });
    showSuccess('Move-out completed');
  }

  return (
    <Screen
      title={title}
      query={query}
      action={<MoreActions review={review} />}
      footer={
        <>
          <Text variant="small" color="textSecondary" isCentered>
            {balance === undefined ? 'Working out the balance' : describeOutcome(balance)}
          </Text>
          <WriteButton
            label="Complete move-out"
            isDisabled={balance === undefined}
            onPress={confirmSheet.open}
          />
        </>
      }
    >
      <ScrollContent query={query}>
        <PersonCard person={tenancy.resident} />
        <MoveOutSummaryCard lease={tenancy.lease} moveOut={moveOut} />
        <DeductionsSection deductions={deductions} onChange={setDeductions} />
        <SettlementPreview title="Settlement" query={preview} />
        <DecisionHistory decisions={decisions} />
      </ScrollContent>
      {balance !== undefined && (
        <ConfirmSheet
          {...confirmSheet.sheetProps}
          title="Keys back and home inspected?"
          message={`This ends the lease and lists ${tenancy.lease.unit.code} as available. ${describeOutcome(balance)} It can't be undone.`}
          confirmLabel="End lease and settle"
          onConfirm={() => completeMoveOut(balance)}
        >
          {countDaysUntil(moveOut.vacatingDate) > 0 && (
            <Banner
              tone="warning"
              title="This is before the vacating date."
              message={`Rent is still charged up to ${formatDate(moveOut.vacatingDate)}.`}
            />
          )}
        </ConfirmSheet>
      )}
      <DiscardGuard isEnabled={deductions.length > 0} />
    </Screen>
  );
}

function describeOutcome(balance: number): string {
  if (balance === 0) return 'Nothing is owed either way.';
  return balance > 0
    ? `The resident is refunded ${formatAmount(balance)}.`
    : `The resident is charged ${formatAmount(-balance)}.`;
}

function MoreActions({ review }: { review: MoveOutReview }) {
  const cancellation = useCancelMoveOut(review.moveOut.id);
  const actionSheet = useDisclosure();
  const dateSheet = useDisclosure();
  const cancelSheet = useDisclosure();

  async function cancelMoveOut(reason: string) {
    await cancellation.mutateAsync(reason);
    showSuccess('Move-out cancelled');
  }

  return (
    <>
      <RoundButton icon={Ellipsis} label="More actions" onPress={actionSheet.open} />
      <ActionSheet
        {...actionSheet.sheetProps}
        title="This move-out"
        actions={[
          { title: 'Change the date', icon: CalendarIcon, onPress: dateSheet.open },
          { title: 'Cancel the move-out', icon: Ban, tone: 'danger', onPress: cancelSheet.open },
        ]}
      />
      <VacatingDateSheet {...dateSheet.sheetProps} title="Change the date" review={review} />
      <ReasonSheet
        {...cancelSheet.sheetProps}
        title="Cancel this move-out?"
        message="The lease carries on. The resident reads your reason."
        submitLabel="Cancel move-out"
        onSubmit={cancelMoveOut}
      />
    </>
  );
}
