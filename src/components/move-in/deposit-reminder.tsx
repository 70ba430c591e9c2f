import type { MoveInPlan } from '@/api/generated';
import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-device-status';
import { usePayCharge } from '@/queries/use-charges';
import { formatShortDate } from '@/utils/dates';

export function DepositReminder({ plan: { lease, deposit } }: { plan: MoveInPlan }) {
  const payment = usePayCharge();
  const isOnline = useIsOnline();
  if (deposit?.status !== 'due' || !lease.depositDeadlineDate) return null;
  const canPay = isOnline && !payment.isPending;
  return (
    <Banner
      tone="warning"
      message={`Pay your deposit by ${formatShortDate(lease.depositDeadlineDate)} to keep this home.`}
      action={canPay ? { label: 'Pay', onPress: () => payment.mutate(deposit.id) } : undefined}
    />
  );
}
