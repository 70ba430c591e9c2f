import type { Dues, RentSchedule } from '@/api/generated';
import { isOverdue } from '@/components/payments/charge-pill';
import { ChargeSection, hasSeveralUnits } from '@/components/payments/charge-section';
import { InstalmentChart } from '@/components/payments/instalment-chart';
import { RefundBanners } from '@/components/payments/refund-banners';
import { formatDate } from '@/utils/dates';

/** Lists every unpaid charge but `nextChargeId`, which has its own card above. */
export function DueView({ dues, nextChargeId }: { dues: Dues; nextChargeId: string | undefined }) {
  const charges = dues.charges.filter(({ id }) => id !== nextChargeId);
  const payableCharges = charges.filter((charge) => !charge.isAwaitingDeposit);
  const showsUnitName = hasSeveralUnits(dues.charges);
  return (
    <>
      <RefundBanners refunds={dues.refunds} />
      {dues.schedules.map((schedule) => (
        <InstalmentChart
          key={schedule.leaseId}
          title={dues.schedules.length === 1 ? 'This lease' : describeLease(schedule)}
          schedule={schedule}
        />
      ))}
      <ChargeSection
        title="Overdue"
        charges={payableCharges.filter(isOverdue)}
        showsUnitName={showsUnitName}
      />
      <ChargeSection
        title="Coming up"
        charges={payableCharges.filter((charge) => !isOverdue(charge))}
        showsUnitName={showsUnitName}
      />
      <ChargeSection
        title="After your deposit"
        charges={charges.filter((charge) => charge.isAwaitingDeposit)}
        showsUnitName={showsUnitName}
      />
    </>
  );
}

function describeLease({ unitCode, startDate }: RentSchedule): string {
  return `${unitCode} from ${formatDate(startDate)}`;
}
