import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import type { Charge, ChargeKind } from '@/api/generated';
import { getChargePill } from '@/components/payments/charge-pill';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

export const CHARGE_KIND_ICONS: Record<ChargeKind, LucideIcon> = {
  deposit: ShieldCheck,
  rent: House,
  fee: ReceiptText,
};

interface ChargeRowProps {
  charge: Charge;
  /** Follows the status or date. */
  caption?: string;
  onPress?: () => void;
}

/** A row of a `CardList`. */
export function ChargeRow({ charge, caption, onPress }: ChargeRowProps) {
  const isNarrow = useIsNarrow();
  const { label, tone } = getChargePill(charge);
  const amount = formatAmount(charge.amount);
  return (
    <ListRow
      icon={isNarrow ? undefined : CHARGE_KIND_ICONS[charge.kind]}
      tone={tone}
      title={charge.kind === 'rent' ? charge.title.replace('instalment ', '') : charge.title}
      subtitle={joinParts(charge.paidAt ? `Paid ${formatDate(charge.paidAt)}` : label, caption)}
      trailing={
        <Text variant="small" weight="semibold" style={charge.status === 'void' && styles.void}>
          {amount}
        </Text>
      }
      trailingLabel={amount}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ void: { textDecorationLine: 'line-through' } });
