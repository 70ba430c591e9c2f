import type { QueueKind, QueueKindCount } from '@/api/generated';
import { QUEUE_KINDS } from '@/components/queue/queue-items';
import { Chip, HorizontalStrip } from '@/components/ui/chip';
import { formatNumber } from '@/utils/numbers';

interface KindChipsProps {
  counts: QueueKindCount[];
  /** Undefined means every kind. */
  value: QueueKind | undefined;
  onChange: (kind: QueueKind | undefined) => void;
}

/** A chip for each kind that has items. The selected chip stays when its count reaches zero. */
export function KindChips({ counts, value, onChange }: KindChipsProps) {
  const total = counts.reduce((sum, { count }) => sum + count, 0);
  const chips = (Object.keys(QUEUE_KINDS) as QueueKind[])
    .map((kind) => ({ kind, count: counts.find((entry) => entry.kind === kind)?.count ?? 0 }))
    .filter(({ kind, count }) => count > 0 || kind === value);

  return (
    <HorizontalStrip>
      <Chip
        label={`All ${formatNumber(total)}`}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {chips.map(({ kind, count }) => (
        <Chip
          key={kind}
          label={`${QUEUE_KINDS[kind].label} ${formatNumber(count)}`}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </HorizontalStrip>
  );
}
