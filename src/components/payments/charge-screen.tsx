import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';

import type { OwnCharge } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { buildChargeDetails } from '@/components/payments/charge-details';
import {
  type ChargeStage,
  getChargeStage,
  isPayable,
  useSubmission,
} from '@/components/payments/charge-stage';
import { ChargeSummary } from '@/components/payments/charge-summary';
import { PayButton } from '@/components/payments/pay-button';
import { RefundBanners } from '@/components/payments/refund-banners';
import { ShareReceiptButton } from '@/components/payments/share-receipt-button';
import { Button } from '@/components/ui/button';
import { Card, CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { RoundButton } from '@/components/ui/round-button';
import { SkeletonBlock, SkeletonLines } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { radius } from '@/constants/theme';
import { useRouteId } from '@/hooks/use-route-id';
import { useCurrentUser } from '@/providers/user-context';
import { useCharge } from '@/queries/use-charges';
import { clearSubmission } from '@/stores/payment-store';
import { playSuccessHaptic } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';

/** Shows a charge until it is paid, and its receipt from then on. */
export function ChargeScreen() {
  const id = useRouteId();
  const { fullName } = useCurrentUser();
  const submission = useSubmission(id);
  const query = useCharge(id, { shouldPoll: submission?.hasTimedOut === false });
  const isNewlyPaid = submission !== null && query.data?.status === 'paid';

  useEffect(() => {
    if (!isNewlyPaid) return;
    playSuccessHaptic();
    clearSubmission(id);
  }, [id, isNewlyPaid]);

  return (
    <QueryScreen title="Payment" query={query} subject="this payment" skeleton={<ChargeSkeleton />}>
      {(charge) => {
        const stage = getChargeStage(charge, submission);
        return (
          <Screen
            title={charge.receiptNumber ? 'Receipt' : 'Payment'}
            leading={<RoundButton icon={X} label="Close" onPress={goBack} />}
            footer={<ChargeActions charge={charge} stage={stage} />}
            query={query}
          >
            <ScrollContent query={query}>
              <ChargeSummary charge={charge} stage={stage} />
              <RefundBanners refunds={charge.refunds} />
              <CardList>
                {buildChargeDetails(charge, fullName).map((detail) => (
                  <DetailRow key={detail.label} {...detail} />
                ))}
              </CardList>
            </ScrollContent>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function ChargeActions({ charge, stage }: { charge: OwnCharge; stage: ChargeStage }) {
  if (stage === 'due' && charge.isAwaitingDeposit) {
    return <Button label="Go to your deposit" onPress={() => router.dismissTo('/payments')} />;
  }
  if (isPayable(stage)) {
    return <PayButton charge={charge} label={stage === 'failed' ? 'Try again' : undefined} />;
  }
  return (
    <>
      <Button
        label="Done"
        variant={stage === 'confirming' ? 'secondary' : 'primary'}
        onPress={goBack}
      />
      {charge.receiptNumber !== null && <ShareReceiptButton charge={charge} />}
    </>
  );
}

function ChargeSkeleton() {
  return (
    <>
      <Column align="center" gap="md">
        <SkeletonBlock width={140} height={150} borderRadius={radius.panel} />
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="60%" height={32} />
      </Column>
      <Card>
        <SkeletonLines />
        <SkeletonLines />
        <SkeletonLines />
      </Card>
    </>
  );
}
