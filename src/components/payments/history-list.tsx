import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import type { OwnCharge } from '@/api/generated';
import { InlineQueryFallback } from '@/components/layout/inline-query-state';
import { PagedList } from '@/components/layout/paged-list';
import { ScrollContent } from '@/components/layout/scroll-content';
import { hasSeveralUnits, OwnChargeRow } from '@/components/payments/charge-section';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { PagedQuery } from '@/queries/paging';

const SUBJECT = 'your history';
const EMPTY_STATE = {
  icon: ReceiptText,
  title: 'No payments yet',
  message: 'Once you pay, your receipts appear here, ready to share.',
};

interface HistoryListProps {
  query: PagedQuery<OwnCharge>;
  /** Shown in every state of `query`, so that Pay stays available when History fails to load. */
  header: ReactNode;
}

export function HistoryList({ query, header }: HistoryListProps) {
  if (!query.data) {
    return (
      <ScrollContent query={query}>
        {header}
        <InlineQueryFallback
          query={query}
          subject={SUBJECT}
          skeleton={<SkeletonRows count={3} />}
        />
      </ScrollContent>
    );
  }
  const showsUnitName = hasSeveralUnits(query.data.rows);
  return (
    <PagedList
      query={query}
      subject={SUBJECT}
      isGrouped
      header={header}
      empty={EMPTY_STATE}
      renderRow={(charge) => <OwnChargeRow charge={charge} showsUnitName={showsUnitName} />}
    />
  );
}
