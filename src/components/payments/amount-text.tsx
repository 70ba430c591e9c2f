import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatAmount } from '@/utils/numbers';

/** On a narrower window a seven-figure amount does not fit one line of the display size. */
const MIN_WIDTH_FOR_DISPLAY = 360;

export function AmountText({ amount, isCentered }: { amount: number; isCentered?: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Text
      variant={width / fontScale >= MIN_WIDTH_FOR_DISPLAY ? 'display' : 'title'}
      isCentered={isCentered}
    >
      {formatAmount(amount)}
    </Text>
  );
}
