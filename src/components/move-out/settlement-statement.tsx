import { StyleSheet } from 'react-native';

import type { Settlement } from '@/api/generated';
import { getBalanceLabel } from '@/components/move-out/settlement-labels';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/utils/numbers';

/** Every line of a settlement: the resident's credits, their debits, and the balance. */
export function SettlementStatement({ settlement }: { settlement: Settlement }) {
  const { occupiedDayCount, termDayCount, balance } = settlement;
  const debits = [
    {
      description: `Rent for ${occupiedDayCount} of ${termDayCount} days`,
      amount: settlement.rentOwed,
    },
    ...settlement.unpaidCharges.map((line) => ({
      ...line,
      description: `Unpaid: ${line.description}`,
    })),
    ...settlement.deductions,
  ];
  return (
    <CardList>
      <DetailRow label="Deposit" value={formatAmount(settlement.depositAmount)} />
      <DetailRow label="Rent paid" value={formatAmount(settlement.rentPaid)} />
      {debits.map(({ description, amount }, index) => (
        <DetailRow key={index} label={description} value={formatAmount(-amount)} />
      ))}
      <Row accessible justify="space-between" isWrapping style={styles.total}>
        <Text weight="bold">{getBalanceLabel(balance)}</Text>
        <Text weight="bold" color={balance < 0 ? 'danger' : 'success'}>
          {formatAmount(Math.abs(balance))}
        </Text>
      </Row>
    </CardList>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.md } });
