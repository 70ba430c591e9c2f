import type { Charge } from '@/api/generated';
import { WriteButton } from '@/components/ui/button';
import { usePayCharge } from '@/queries/use-charges';
import { formatAmount } from '@/utils/numbers';

interface PayButtonProps {
  charge: Pick<Charge, 'id' | 'amount'>;
  /** The default is "Pay" and the amount. */
  label?: string;
}

export function PayButton({
  charge,
  label = `Pay ${formatAmount(charge.amount)}`,
}: PayButtonProps) {
  const payment = usePayCharge();
  return (
    <WriteButton
      label={label}
      isLoading={payment.isPending}
      onPress={() => payment.mutate(charge.id)}
    />
  );
}
