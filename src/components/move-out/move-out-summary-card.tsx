import type { Lease, MoveOut } from '@/api/generated';
import { MOVE_OUT_STATUS_PILLS } from '@/components/move-out/move-out-pills';
import { Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Pill } from '@/components/ui/pill';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { formatDate } from '@/utils/dates';

export function MoveOutSummaryCard({ lease, moveOut }: { lease: Lease; moveOut: MoveOut }) {
  const { status, vacatingDate, requestedDate, maskedIban } = moveOut;
  return (
    <UnitSummaryCard unit={lease.unit} trailing={<Pill {...MOVE_OUT_STATUS_PILLS[status]} />}>
      <Divider />
      <DetailRow label="Vacating date" value={formatDate(vacatingDate)} isCompact />
      {requestedDate !== vacatingDate && (
        <DetailRow label="First asked for" value={formatDate(requestedDate)} isCompact />
      )}
      <DetailRow label="End of term" value={formatDate(lease.endDate)} isCompact />
      {maskedIban !== '' && <DetailRow label="Refund account" value={maskedIban} isCompact />}
    </UnitSummaryCard>
  );
}
