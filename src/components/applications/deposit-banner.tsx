import type { Deposit, Lease } from '@/api/generated';
import { Banner } from '@/components/ui/banner';
import { formatDate } from '@/utils/dates';

/** Tells staff where the deposit of an approved lease stands. */
export function DepositBanner({ lease, deposit }: { lease: Lease; deposit: Deposit | null }) {
  if (lease.status !== 'approved' || !deposit || !lease.depositDeadlineDate) return null;
  switch (deposit.status) {
    case 'paid':
      return <Banner tone="success" message="The deposit is paid." />;
    case 'processing':
      return <Banner message="The deposit payment is being confirmed." />;
    case 'due':
      return (
        <Banner
          tone="warning"
          title={`The deposit is due by ${formatDate(lease.depositDeadlineDate)}.`}
          message="Keys can be handed over once it's paid."
        />
      );
    case 'void':
      return (
        <Banner tone="warning" message="The deposit was voided, so keys can't be handed over." />
      );
  }
}
