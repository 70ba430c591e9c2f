import { router } from 'expo-router';

import type { LeaseDetail } from '@/api/generated';
import { RentCard } from '@/components/renewals/rent-card';
import { Button, WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWithdrawRenewal } from '@/queries/use-renewals';
import { formatDate } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

export function PendingRenewalCard({ detail }: { detail: LeaseDetail }) {
  const { lease, renewal, nextTerm } = detail;
  const withdrawal = useWithdrawRenewal(lease.id);
  const withdrawSheet = useDisclosure();
  if (!renewal) return null;

  async function withdrawRenewal() {
    await withdrawal.mutateAsync();
    showSuccess('Renewal withdrawn');
  }

  return (
    <RentCard
      title="You're staying another year"
      pillLabel={renewal.approvedAt ? 'Approved' : 'Under review'}
      annualRent={renewal.annualRent}
      caption={joinParts(
        formatCount(renewal.instalments, 'instalment'),
        `from ${formatDate(nextTerm.startDate)}`,
      )}
    >
      <Row>
        <Button
          label="New lease"
          variant="dark"
          isFlexible
          onPress={() => router.push(`/leases/${renewal.id}`)}
        />
        {!renewal.approvedAt && (
          <WriteButton
            label="Withdraw"
            variant="secondary"
            isFlexible
            onPress={withdrawSheet.open}
          />
        )}
      </Row>
      <ConfirmSheet
        {...withdrawSheet.sheetProps}
        title="Withdraw your renewal?"
        message={`Your lease will run to ${formatDate(lease.endDate)}. The offer stays open, so you can accept it again.`}
        confirmLabel="Withdraw renewal"
        isDestructive
        onConfirm={withdrawRenewal}
      />
    </RentCard>
  );
}
