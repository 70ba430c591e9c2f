import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import type { Dues, OwnCharge } from '@/api/generated';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { hasSeveralUnits } from '@/components/payments/charge-section';
import { DueView } from '@/components/payments/due-view';
import { HistoryList } from '@/components/payments/history-list';
import { NextChargeCard } from '@/components/payments/next-charge-card';
import { RefundBanners } from '@/components/payments/refund-banners';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StateView } from '@/components/ui/state-view';
import type { PagedQuery } from '@/queries/paging';
import { useDues, usePaidCharges } from '@/queries/use-charges';

type PaymentsView = 'due' | 'history';

const VIEW_OPTIONS = [
  { value: 'due', label: 'Due' },
  { value: 'history', label: 'History' },
] as const;
const NO_LEASE_MESSAGE =
  'Your deposit, rent and receipts appear here once an application is approved.';

export function PaymentsScreen() {
  const duesQuery = useDues();
  // Loaded with the tab, so that History can be read offline before it has been opened.
  const historyQuery = usePaidCharges();
  return (
    <Screen title="Payments" query={duesQuery}>
      <QueryState query={duesQuery} subject="your payments">
        {(dues) =>
          dues.charges.length > 0 || dues.schedules.length > 0 ? (
            <OpenLedger dues={dues} duesQuery={duesQuery} historyQuery={historyQuery} />
          ) : (
            <SettledLedger dues={dues} duesQuery={duesQuery} historyQuery={historyQuery} />
          )
        }
      </QueryState>
    </Screen>
  );
}

interface LedgerProps {
  dues: Dues;
  duesQuery: ScreenQuery;
  historyQuery: PagedQuery<OwnCharge>;
}

function OpenLedger({ dues, duesQuery, historyQuery }: LedgerProps) {
  const [view, setView] = useState<PaymentsView>('due');
  const nextCharge = dues.charges.find((charge) => !charge.isAwaitingDeposit);
  const header = (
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
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
    </>
  );

  if (view === 'history') return <HistoryList query={historyQuery} header={header} />;
  return (
    <ScrollContent query={duesQuery}>
      {header}
      <DueView dues={dues} nextChargeId={nextCharge?.id} />
    </ScrollContent>
  );
}

/** For a user with nothing to pay and no current lease. */
function SettledLedger({ dues, duesQuery, historyQuery }: LedgerProps) {
  if (dues.refunds.length === 0 && historyQuery.data?.count === 0) {
    return (
      <ScrollContent query={duesQuery}>
        <StateView {...buildNoLeaseState(NO_LEASE_MESSAGE)} />
      </ScrollContent>
    );
  }
  const header = (
    <>
      {historyQuery.data && <NothingDueCard />}
      <RefundBanners refunds={dues.refunds} />
      <Section title="History" />
    </>
  );
  return <HistoryList query={historyQuery} header={header} />;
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
