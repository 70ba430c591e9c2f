import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Refund } from '@/api/generated';
import { Banner } from '@/components/ui/banner';
import { formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

export function RefundBanners({ refunds }: { refunds: readonly Refund[] }) {
  return refunds.map((refund) => <RefundBanner key={refund.id} refund={refund} />);
}

function RefundBanner({ refund: { amount, reason, sentAt } }: { refund: Refund }) {
  const title = sentAt
    ? `We refunded ${formatAmount(amount)} on ${formatDate(sentAt)}.`
    : `We'll refund ${formatAmount(amount)}.`;
  return <Banner icon={Undo2} tone={sentAt ? 'success' : 'info'} title={title} message={reason} />;
}
