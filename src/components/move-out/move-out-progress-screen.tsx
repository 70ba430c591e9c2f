import { router } from 'expo-router';

import type { Lease, MoveOut } from '@/api/generated';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { buildEnquiryAction } from '@/components/move-out/enquiry-action';
import { MoveOutSteps } from '@/components/move-out/move-out-steps';
import { MoveOutSummaryCard } from '@/components/move-out/move-out-summary-card';
import { Button, WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWithdrawMoveOut } from '@/queries/use-move-outs';
import { showSuccess } from '@/utils/feedback';

interface MoveOutProgressScreenProps {
  query: ScreenQuery;
  lease: Lease;
  moveOut: MoveOut;
}

export function MoveOutProgressScreen({ query, lease, moveOut }: MoveOutProgressScreenProps) {
  const footer =
    moveOut.status === 'submitted' ? (
      <WithdrawButton leaseId={lease.id} />
    ) : (
      <>
        <Text variant="small" color="textSecondary" isCentered>
          Need a different date, or staying after all?
        </Text>
        <Button {...buildEnquiryAction(lease)} variant="secondary" />
      </>
    );

  return (
    <Screen title="Your move-out" query={query} footer={footer}>
      <ScrollContent query={query}>
        <MoveOutSummaryCard lease={lease} moveOut={moveOut} />
        <Section title="Progress">
          <MoveOutSteps moveOut={moveOut} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

function WithdrawButton({ leaseId }: { leaseId: string }) {
  const withdrawal = useWithdrawMoveOut(leaseId);
  const sheet = useDisclosure();

  async function withdrawNotice() {
    await withdrawal.mutateAsync();
    showSuccess('Notice withdrawn');
    router.dismissTo(`/leases/${leaseId}`);
  }

  return (
    <>
      <WriteButton label="Withdraw your notice" variant="secondary" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title="Withdraw your notice?"
        message="Your lease carries on as before. A new move-out would need another 30 days' notice."
        confirmLabel="Withdraw notice"
        isDestructive
        onConfirm={withdrawNotice}
      />
    </>
  );
}
