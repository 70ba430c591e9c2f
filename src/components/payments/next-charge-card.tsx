import { router } from 'expo-router';

import type { OwnCharge } from '@/api/generated';
import { AmountText } from '@/components/payments/amount-text';
import { CHARGE_STATUS_PILLS, ChargePill } from '@/components/payments/charge-pill';
import { getChargeStage, isPayable, useSubmission } from '@/components/payments/charge-stage';
import { PayButton } from '@/components/payments/pay-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function NextChargeCard({ charge, caption }: { charge: OwnCharge; caption?: string }) {
  const stage = getChargeStage(charge, useSubmission(charge.id));
  return (
    <Card gradient="amountDue">
      <Column>
        <Row justify="space-between" isWrapping>
          <Text variant="small" color="textSecondary">
            {charge.title}
          </Text>
          {isPayable(stage) ? (
            <ChargePill charge={charge} />
          ) : (
            <Pill {...CHARGE_STATUS_PILLS.processing} />
          )}
        </Row>
        <AmountText amount={charge.amount} />
        {caption && (
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
        )}
      </Column>
      {stage === 'failed' && <Banner tone="danger" message={charge.failureMessage} />}
      {isPayable(stage) ? (
        <PayButton charge={charge} />
      ) : (
        <Button
          label="See progress"
          variant="secondary"
          onPress={() => router.push(`/charges/${charge.id}`)}
        />
      )}
    </Card>
  );
}
