import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { OwnCharge } from '@/api/generated';
import { AmountText } from '@/components/payments/amount-text';
import { getChargePill, isOverdue } from '@/components/payments/charge-pill';
import { CHARGE_KIND_ICONS } from '@/components/payments/charge-row';
import type { ChargeStage } from '@/components/payments/charge-stage';
import { Illustration, type IllustrationTone } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';

interface Summary {
  icon: LucideIcon;
  tone: IllustrationTone;
  headline: string;
  message?: string;
}

/** The illustration, what has happened to the charge, and its amount. */
export function ChargeSummary({ charge, stage }: { charge: OwnCharge; stage: ChargeStage }) {
  const { icon, tone, headline, message } = buildSummaries(charge)[stage];
  return (
    <Column gap="lg" style={styles.summary}>
      <Illustration icon={icon} tone={tone} />
      <Column aria-live="polite" gap="xs">
        <Row justify="center">
          {stage === 'confirming' && <ActivityIndicator aria-hidden color={colors.success} />}
          <Text role="heading" weight="medium" color="textSecondary" isCentered>
            {headline}
          </Text>
        </Row>
        <AmountText amount={charge.amount} isCentered />
        {message ? (
          <Text variant="small" color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}

function buildSummaries(charge: OwnCharge): Record<ChargeStage, Summary> {
  return {
    due: {
      icon: CHARGE_KIND_ICONS[charge.kind],
      tone: isOverdue(charge) ? 'danger' : 'info',
      headline: getChargePill(charge).label,
      message: charge.isAwaitingDeposit ? 'You can pay rent once your deposit is paid.' : undefined,
    },
    confirming: {
      icon: CreditCard,
      tone: 'info',
      headline: 'Confirming your payment',
      message: 'This usually takes a few seconds.',
    },
    slow: {
      icon: Clock,
      tone: 'info',
      headline: 'Your payment is still being confirmed',
      message: "There's no need to pay again. You can leave this screen and we'll let you know.",
    },
    processing: {
      icon: Clock,
      tone: 'info',
      headline: 'Your bank is processing this payment',
      message: "There's no need to pay again. We'll let you know when it's confirmed.",
    },
    failed: {
      icon: CircleX,
      tone: 'danger',
      headline: "Payment didn't go through",
      message: charge.failureMessage,
    },
    paid: { icon: Check, tone: 'success', headline: 'Payment received' },
    void: { icon: Ban, tone: 'info', headline: 'Charge cancelled', message: charge.voidReason },
  };
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.sm } });
