import { StyleSheet, View } from 'react-native';

import type { RentInstalment, RentSchedule } from '@/api/generated';
import { isOverdue } from '@/components/payments/charge-pill';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';
import { countDaysUntil } from '@/utils/dates';
import { formatPrice } from '@/utils/numbers';

const DUE_WINDOW_DAY_COUNT = 30;

/** One bar per instalment, with the rent paid and the rent to go. */
export function InstalmentChart({ title, schedule }: { title: string; schedule: RentSchedule }) {
  const { instalments } = schedule;
  const paidInstalments = instalments.filter(({ status }) => status === 'paid');
  const paidAmount = sumAmounts(paidInstalments);
  return (
    <Card>
      <Row justify="space-between">
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textSecondary" style={styles.count}>
          {paidInstalments.length} of {instalments.length} paid
        </Text>
      </Row>
      <Row aria-hidden gap="xs">
        {instalments.map((instalment) => (
          <View
            key={instalment.id}
            style={[styles.bar, { backgroundColor: getBarColor(instalment) }]}
          />
        ))}
      </Row>
      <Row isWrapping justify="space-between">
        <Total amount={paidAmount} label="paid" />
        <Total amount={sumAmounts(instalments) - paidAmount} label="to go" />
      </Row>
    </Card>
  );
}

function Total({ amount, label }: { amount: number; label: string }) {
  return (
    <Text variant="small" color="textSecondary">
      <Text variant="small" weight="bold">
        {formatPrice(amount)}
      </Text>{' '}
      {label}
    </Text>
  );
}

function sumAmounts(instalments: RentInstalment[]): number {
  return instalments.reduce((total, { amount }) => total + amount, 0);
}

function getBarColor(instalment: RentInstalment): string {
  if (instalment.status === 'paid') return colors.progress;
  if (isOverdue(instalment)) return colors.danger;
  const isDueSoon = countDaysUntil(instalment.dueDate) <= DUE_WINDOW_DAY_COUNT;
  return isDueSoon ? colors.progressDue : colors.divider;
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  bar: { flex: 1, height: spacing.sm + 2, borderRadius: radius.pill },
});
