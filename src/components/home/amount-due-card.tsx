import { router } from 'expo-router';

import type { Home } from '@/api/generated';
import { describeDueCharges, omitChargesAwaitingDeposit } from '@/components/home/amount-due';
import { isOverdue } from '@/components/payments/charge-pill';
import { PayButton } from '@/components/payments/pay-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatAmount } from '@/utils/numbers';

export function AmountDueCard({ home }: { home: Home }) {
  const isNarrow = useIsNarrow();
  const Layout = isNarrow ? Column : Row;
  const charges = omitChargesAwaitingDeposit(home.dueCharges);
  const payableCharges = charges.filter(({ status }) => status === 'due');
  const processingCharge = charges.find(({ status }) => status === 'processing');
  const [firstCharge] = payableCharges;
  const total = payableCharges.reduce((sum, { amount }) => sum + amount, 0);

  return (
    <>
      {firstCharge && (
        <Card gradient="amountDue">
          <Layout gap="sm">
            <Column isFlexible={!isNarrow}>
              <Text variant="small" color={isOverdue(firstCharge) ? 'danger' : 'textSecondary'}>
                {describeDueCharges(firstCharge, payableCharges)}
              </Text>
              <Text variant="title">{formatAmount(total)}</Text>
            </Column>
            {payableCharges.length === 1 ? (
              <PayButton charge={firstCharge} label="Pay" />
            ) : (
              // Each charge is a payment of its own, so the user chooses one on Payments.
              <Button label="Pay" onPress={() => router.navigate('/payments')} />
            )}
          </Layout>
          {firstCharge.failureMessage !== '' && (
            <Banner tone="danger" message={firstCharge.failureMessage} />
          )}
        </Card>
      )}
      {processingCharge && (
        <Banner
          message={`We're confirming your payment of ${formatAmount(processingCharge.amount)}.`}
          action={{ label: 'View', onPress: () => router.push(`/charges/${processingCharge.id}`) }}
        />
      )}
    </>
  );
}
