import type { Settlement } from '@/api/generated';
import { getBalanceLabel, getSettlementPill } from '@/components/move-out/settlement-labels';
import { AmountText } from '@/components/payments/amount-text';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function BalanceCard({ settlement, caption }: { settlement: Settlement; caption: string }) {
  const { balance } = settlement;
  return (
    <Card gradient={balance < 0 ? 'amountDue' : 'highlight'}>
      <Row justify="space-between">
        <Text weight="semibold" role="heading">
          {getBalanceLabel(balance)}
        </Text>
        <Pill {...getSettlementPill(settlement)} />
      </Row>
      <Column>
        <AmountText amount={Math.abs(balance)} />
        <Text variant="small" color="slate">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}
