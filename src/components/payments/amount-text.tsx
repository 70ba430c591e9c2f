import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatAmount } from '@/utils/numbers';

/** On a narrow window a seven-figure amount does not fit one line of the display size. */
export function AmountText({ amount, isCentered }: { amount: number; isCentered?: boolean }) {
  const isNarrow = useIsNarrow();
  return (
    <Text variant={isNarrow ? 'title' : 'display'} isCentered={isCentered}>
      {formatAmount(amount)}
    </Text>
  );
}
