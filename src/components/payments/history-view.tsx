import ReceiptText from 'lucide-react-native/icons/receipt-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { toApiError } from '@/api/api-error';
import type { OwnCharge } from '@/api/generated';
import { ChargeSection, hasSeveralUnits } from '@/components/payments/charge-section';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SkeletonRows } from '@/components/ui/skeleton';
import { ErrorState, StateView } from '@/components/ui/state-view';
import { useIsOnline } from '@/hooks/use-device-status';
import type { PagedQuery } from '@/queries/paging';
import { toDubaiTime } from '@/utils/dates';

/** Paid charges by year. It scrolls with the Payments tab, so older pages load on request. */
export function HistoryView({ query }: { query: PagedQuery<OwnCharge> }) {
  const isOnline = useIsOnline();
  if (!query.data) return <HistoryFallback query={query} />;

  const { rows } = query.data;
  if (rows.length === 0) {
    return (
      <StateView
        icon={ReceiptText}
        title="No payments yet"
        message="Once you pay, your receipts appear here, ready to share."
      />
    );
  }
  return (
    <>
      {[...new Set(rows.map(getPaymentYear))].map((year) => (
        <ChargeSection
          key={year}
          title={year}
          charges={rows.filter((charge) => getPaymentYear(charge) === year)}
          showsUnitName={hasSeveralUnits(rows)}
        />
      ))}
      {query.isFetchNextPageError && <Banner tone="warning" message="We couldn't load more." />}
      {query.hasNextPage && (
        <Button
          label="Show earlier payments"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

function HistoryFallback({ query }: { query: PagedQuery<OwnCharge> }) {
  if (query.isPaused) {
    return (
      <StateView
        icon={WifiOff}
        tone="warning"
        title="Nothing saved on this phone yet"
        message="We'll load your history as soon as you're back online."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        title="We couldn't load your history"
        message={toApiError(query.error).message}
        onRetry={query.refetch}
      />
    );
  }
  return <SkeletonRows count={3} />;
}

function getPaymentYear({ paidAt, dueDate }: OwnCharge): string {
  return toDubaiTime(paidAt ?? dueDate).format('YYYY');
}
