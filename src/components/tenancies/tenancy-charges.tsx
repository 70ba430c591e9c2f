import { useState } from 'react';

import type { Charge, Lease, LeaseStatus } from '@/api/generated';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { isOverdue } from '@/components/payments/charge-pill';
import { ChargeRow } from '@/components/payments/charge-row';
import { AddFeeSheet } from '@/components/tenancies/add-fee-sheet';
import { Banner } from '@/components/ui/banner';
import { Card, CardList } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { SheetControls } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { isUnpaid } from '@/queries/use-charges';
import { useVoidCharge } from '@/queries/use-tenancies';
import { showSuccess } from '@/utils/feedback';
import { formatAmount } from '@/utils/numbers';

const BILLABLE_STATUSES: LeaseStatus[] = ['approved', 'active', 'ended'];

export function TenancyCharges({ lease, charges }: { lease: Lease; charges: Charge[] }) {
  const isOnline = useIsOnline();
  const feeSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const [selectedCharge, setSelectedCharge] = useState<Charge>();
  const overdueAmount = charges.filter(isOverdue).reduce((sum, { amount }) => sum + amount, 0);

  function startVoiding(charge: Charge) {
    setSelectedCharge(charge);
    voidSheet.open();
  }

  return (
    <Section
      title="Charges"
      action={
        BILLABLE_STATUSES.includes(lease.status) && (
          <TextLink label="Add a fee" isDisabled={!isOnline} onPress={feeSheet.open} />
        )
      }
    >
      {overdueAmount > 0 && (
        <Banner tone="warning" message={`${formatAmount(overdueAmount)} is overdue.`} />
      )}
      {charges.length === 0 ? (
        <Card>
          <Text color="textSecondary">This lease has no charges.</Text>
        </Card>
      ) : (
        <CardList>
          {charges.map((charge) => (
            <ChargeRow
              key={charge.id}
              charge={charge}
              caption={charge.voidReason}
              onPress={isVoidable(charge) ? () => startVoiding(charge) : undefined}
            />
          ))}
        </CardList>
      )}
      {charges.some(isVoidable) && (
        <Text variant="caption" color="textSecondary">
          Tap unpaid rent or an unpaid fee to void it.
        </Text>
      )}
      <AddFeeSheet leaseId={lease.id} {...feeSheet.sheetProps} />
      {selectedCharge && (
        <VoidChargeSheet
          key={selectedCharge.id}
          charge={selectedCharge}
          {...voidSheet.sheetProps}
        />
      )}
    </Section>
  );
}

/** An unpaid deposit is voided only by cancelling its lease. */
function isVoidable(charge: Charge): boolean {
  return isUnpaid(charge) && charge.kind !== 'deposit';
}

function VoidChargeSheet({ charge, ...sheetProps }: SheetControls & { charge: Charge }) {
  const { mutateAsync: voidCharge } = useVoidCharge(charge.id);

  async function submitReason(reason: string) {
    await voidCharge(reason);
    showSuccess('Charge voided');
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={`Void ${formatAmount(charge.amount)}?`}
      message={`The tenant will no longer owe “${charge.title}”, and will see your reason. This can't be undone.`}
      submitLabel="Void charge"
      onSubmit={submitReason}
    />
  );
}
