import { useState } from 'react';

import type { Instalment } from '@/api/generated';
import { DetailRow } from '@/components/ui/detail-row';
import { TextLink } from '@/components/ui/text-link';
import { formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

const COLLAPSED_ROW_COUNT = 4;

/** The rent instalments, as rows of a `Card`. */
export function ScheduleRows({ instalments }: { instalments: Instalment[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownInstalments = isExpanded ? instalments : instalments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {shownInstalments.map(({ dueDate, amount }) => (
        <DetailRow
          key={dueDate}
          label={`Rent, ${formatDate(dueDate)}`}
          value={formatAmount(amount)}
          isCompact
        />
      ))}
      {instalments.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={isExpanded ? 'Show fewer' : `Show all ${instalments.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
