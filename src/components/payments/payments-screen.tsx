import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import type { Dues, OwnCharge } from '@/api/generated';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { hasSeveralUnits } from '@/components/payments/charge-section';
import { DueView } from '@/components/payments/due-view';
import { HistoryView } from '@/components/payments/history-view';
import { NextChargeCard } from '@/components/payments/next-charge-card';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StateView } from '@/components/ui/state-view';
import type { PagedQuery } from '@/queries/paging';
import { useDues, usePaidCharges } from '@/queries/use-charges';

type PaymentsView = 'due' | 'history';

const VIEW_OPTIONS = [
  { value: 'due', label: 'Due' },
  { value: 'history', label: 'History' },
] as const;

export function PaymentsScreen() {
  const duesQuery = useDues();
  // Loaded with the tab, so that History can be read offline before it has been opened.
  const historyQuery = usePaidCharges();
  const [view, setView] = useState<PaymentsView>('due');
  const viewQuery = view === 'due' ? duesQuery : historyQuery;

  return (
    <Screen title="Payments" query={viewQuery}>
      <QueryState query={duesQuery} subject="your payments">
        {(dues) => (
          <ScrollContent query={viewQuery}>
            <Ledger dues={dues} historyQuery={historyQuery} view={view} onViewChange={setView} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

interface LedgerProps {
  dues: Dues;
  historyQuery: PagedQuery<OwnCharge>;
  view: PaymentsView;
  onViewChange: (view: PaymentsView) => void;
}

function Ledger({ dues, historyQuery, view, onViewChange }: LedgerProps) {
  if (isEmpty(dues)) {
    return historyQuery.data?.count === 0 ? (
      <StateView
        {...buildNoLeaseState(
          'Your deposit, rent and receipts appear here once an application is approved.',
        )}
      />
    ) : (
      <>
        {historyQuery.data && <NothingDueCard />}
        <HistoryView query={historyQuery} />
      </>
    );
  }

  const nextCharge = dues.charges.find((charge) => !charge.isAwaitingDeposit);
  return (
    <>
      {nextCharge ? (
        <NextChargeCard
          key={nextCharge.id}
          charge={nextCharge}
          caption={hasSeveralUnits(dues.charges) ? nextCharge.unitName : undefined}
        />
      ) : (
        <NothingDueCard />
      )}
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
      {view === 'due' ? (
        <DueView dues={dues} nextChargeId={nextCharge?.id} />
      ) : (
        <HistoryView query={historyQuery} />
      )}
    </>
  );
}

function NothingDueCard() {
  return (
    <CardList>
      <ListRow
        icon={CircleCheck}
        tone="success"
        title="You're all paid up"
        subtitle="There's nothing to pay right now."
      />
    </CardList>
  );
}

function isEmpty({ charges, schedules, refunds }: Dues): boolean {
  return charges.length + schedules.length + refunds.length === 0;
}
