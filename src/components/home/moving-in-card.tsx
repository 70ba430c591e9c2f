import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { Charge, Home, LeaseCard } from '@/api/generated';
import { WithdrawRow } from '@/components/home/application-card';
import {
  buildMovingInSteps,
  type MovingInStep,
  type StepState,
} from '@/components/home/moving-in-steps';
import { UnitCoverCard } from '@/components/home/unit-cover-card';
import { PayButton } from '@/components/payments/pay-button';
import { Banner } from '@/components/ui/banner';
import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing, tones } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { countDaysUntil } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

const MARKERS = {
  done: { icon: Check, tone: tones.success },
  waiting: { icon: Clock, tone: tones.info },
  locked: { icon: Lock, tone: tones.neutral },
};

export function MovingInCard({ card, home }: { card: LeaseCard; home: Home }) {
  const { lease } = card;
  const unpaidDeposit = home.dueCharges.find(
    ({ kind, leaseId }) => kind === 'deposit' && leaseId === lease.id,
  );
  const steps = buildMovingInSteps({ ...card, unpaidDeposit, documents: home.identityDocuments });
  const doneCount = steps.filter(({ state }) => state === 'done').length;

  return (
    <>
      <UnitCoverCard unit={lease.unit}>
        <Row justify="space-between" isWrapping>
          <Text weight="semibold">{joinParts(lease.unit.code, lease.unit.communityName)}</Text>
          <Text variant="small" weight="semibold" color="success">
            {doneCount} of {steps.length} done
          </Text>
        </Row>
        <ProgressBar label="Moving in" progress={doneCount / steps.length} />
      </UnitCoverCard>
      <CardList>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} number={index + 1} />
        ))}
      </CardList>
      {unpaidDeposit?.status === 'due' && (
        <CardList>
          <WithdrawRow lease={lease} />
        </CardList>
      )}
    </>
  );
}

function StepRow({ step, number }: { step: MovingInStep; number: number }) {
  const { href, payableCharge } = step;
  const isNarrow = useIsNarrow();
  return (
    <>
      <ListRow
        leading={<StepMarker state={step.state} number={number} />}
        title={step.title}
        subtitle={step.subtitle}
        trailing={payableCharge && !isNarrow && <DeadlinePill charge={payableCharge} />}
        hasChevron={href !== undefined && step.state !== 'done'}
        onPress={href ? () => router.push(href) : undefined}
      />
      {payableCharge && (
        <Column gap="sm" style={styles.payment}>
          {payableCharge.failureMessage !== '' && (
            <Banner tone="danger" message={payableCharge.failureMessage} />
          )}
          <PayButton charge={payableCharge} />
        </Column>
      )}
    </>
  );
}

function StepMarker({ state, number }: { state: StepState; number: number }) {
  if (state === 'open') {
    return (
      <View style={[styles.marker, styles.openMarker]}>
        <Text variant="small" weight="bold" allowFontScaling={false}>
          {number}
        </Text>
      </View>
    );
  }
  const { icon, tone } = MARKERS[state];
  return (
    <View style={[styles.marker, { backgroundColor: colors[tone.background] }]}>
      <Icon icon={icon} size="small" color={tone.foreground} />
    </View>
  );
}

function DeadlinePill({ charge }: { charge: Charge }) {
  const dayCount = countDaysUntil(charge.dueDate);
  if (dayCount <= 0) return <Pill label="Last day" tone="danger" />;
  return <Pill label={`${formatCount(dayCount, 'day')} left`} tone="warning" />;
}

const styles = StyleSheet.create({
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  openMarker: { borderWidth: 2, borderColor: colors.slate },
  payment: { paddingBottom: spacing.md },
});
