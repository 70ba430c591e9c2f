import { router } from 'expo-router';

import type { LeaseDetail } from '@/api/generated';
import { Button, WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useDeclineOffer } from '@/queries/use-renewals';
import { showSuccess } from '@/utils/feedback';

export function OfferActions({ detail: { lease, offer } }: { detail: LeaseDetail }) {
  const refusal = useDeclineOffer(lease.id);
  const declineSheet = useDisclosure();
  const openRenew = () => router.push(`/leases/${lease.id}/renew`);

  async function declineOffer() {
    await refusal.mutateAsync();
    showSuccess('Offer declined. Next, plan your move-out');
  }

  return (
    <>
      {offer?.declinedAt ? (
        <Row>
          <Button
            label="Move out"
            variant="dark"
            isFlexible
            onPress={() => router.push(`/leases/${lease.id}/move-out`)}
          />
          <Button label="Renew" variant="secondary" isFlexible onPress={openRenew} />
        </Row>
      ) : (
        <Row>
          <Button label="Renew" variant="dark" isFlexible onPress={openRenew} />
          {offer && (
            <WriteButton
              label="Decline"
              variant="secondary"
              isFlexible
              onPress={declineSheet.open}
            />
          )}
        </Row>
      )}
      <ConfirmSheet
        {...declineSheet.sheetProps}
        title="Decline this offer?"
        message="You'll need to plan a move-out next. You can still change your mind while your lease is active."
        confirmLabel="Decline offer"
        isDestructive
        onConfirm={declineOffer}
      />
    </>
  );
}
