import type { MoveRequest, MoveStatus } from '@/api/generated';
import { getKeyDate } from '@/components/move-in/key-date';
import { CardList } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { ListRow } from '@/components/ui/list-row';
import { Pill, type PillContent } from '@/components/ui/pill';
import { formatDay } from '@/utils/dates';

const MOVE_IN_PILLS: Record<MoveStatus, PillContent> = {
  submitted: { label: 'Requested', tone: 'info' },
  scheduled: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Moved in', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Cancelled', tone: 'neutral' },
};

export function KeyDateCard({ moveIn }: { moveIn: MoveRequest }) {
  const date = moveIn.completedAt ?? getKeyDate(moveIn);
  const pill = MOVE_IN_PILLS[moveIn.status];
  return (
    <CardList>
      <ListRow
        leading={<DateTile date={date} tone={pill.tone} />}
        title="Key collection"
        subtitle={formatDay(date)}
        trailing={<Pill {...pill} />}
      />
    </CardList>
  );
}
