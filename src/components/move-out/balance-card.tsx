import type { Settlement } from '@/api/generated';
import { getBalanceLabel, getSettlementPill } from '@/components/move-out/settlement-labels';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatAmount } from '@/utils/numbers';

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
        <Text variant="display">{formatAmount(Math.abs(balance))}</Text>
        <Text variant="small" color="slate">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}
