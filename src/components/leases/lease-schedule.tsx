import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { ChargeStatus, ScheduleRow } from '@/api/generated';
import { getChargePill, isOverdue } from '@/components/payments/charge-pill';
import { CardList } from '@/components/ui/card';
import { Pill, type PillContent } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

interface LeaseScheduleProps {
  schedule: readonly ScheduleRow[];
  /** Opens a row's charge, which only its payer can do. */
  isPressable?: boolean;
}

export function LeaseSchedule({ schedule, isPressable = false }: LeaseScheduleProps) {
  const instalments = schedule.filter(({ kind }) => kind === 'rent');
  return (
    <Section title="Instalments">
      <CardList>
        {instalments.map((row) => (
          <InstalmentRow key={row.dueDate} row={row} isPressable={isPressable} />
        ))}
      </CardList>
    </Section>
  );
}

function InstalmentRow({ row, isPressable }: { row: ScheduleRow; isPressable: boolean }) {
  const { dueDate, amount, chargeId, chargeStatus } = row;
  const pill = chargeStatus && getInstalmentPill(chargeStatus, dueDate);
  const content = (
    <>
      <View style={styles.figures}>
        <Text variant="small" color="textSecondary">
          {formatDate(dueDate)}
        </Text>
        <Text variant="small" weight="semibold">
          {formatAmount(amount)}
        </Text>
      </View>
      {pill && (
        <View style={styles.status}>
          <Pill {...pill} />
        </View>
      )}
    </>
  );
  if (!isPressable || !pill) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={`${formatDate(dueDate)}, ${formatAmount(amount)}, ${pill.label}`}
      style={styles.row}
      onPress={() => router.push(`/charges/${chargeId}`)}
    >
      {content}
    </Touchable>
  );
}

/** The row already shows the due date, so the pill does not repeat it. */
function getInstalmentPill(status: ChargeStatus, dueDate: string): PillContent {
  const pill = getChargePill({ status, dueDate });
  if (isOverdue({ status, dueDate })) return { ...pill, label: 'Overdue' };
  return status === 'due' && countDaysUntil(dueDate) > 0 ? { ...pill, label: 'Upcoming' } : pill;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { minWidth: 84, alignItems: 'flex-end' },
});
