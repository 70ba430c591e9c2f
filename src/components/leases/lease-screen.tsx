import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';

import type { Lease, LeaseDetail } from '@/api/generated';
import { InlineQueryFallback } from '@/components/layout/inline-query-state';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ActiveLeaseSummary } from '@/components/leases/active-lease-summary';
import { InactiveLeaseSummary } from '@/components/leases/inactive-lease-summary';
import { formatHome, formatTerm } from '@/components/leases/lease-labels';
import { LeaseSchedule } from '@/components/leases/lease-schedule';
import { getLeaseStage } from '@/components/leases/lease-stage';
import { LeaseSummaryCard } from '@/components/leases/lease-summary-card';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { SkeletonLines } from '@/components/ui/skeleton';
import { useRouteId } from '@/hooks/use-route-id';
import { useCachedLease, useLease } from '@/queries/use-leases';
import { formatAmount } from '@/utils/numbers';

export function LeaseScreen() {
  const id = useRouteId();
  const query = useLease(id);
  const cachedLease = useCachedLease(id);
  return (
    <Screen title="Your lease" query={query}>
      {query.isPending && cachedLease ? (
        <ScrollContent>
          <LeaseSummaryCard lease={cachedLease}>
            <InlineQueryFallback query={query} subject="the rest" skeleton={<SkeletonLines />} />
          </LeaseSummaryCard>
          <TermsCard lease={cachedLease} />
        </ScrollContent>
      ) : (
        <QueryState query={query} subject="your lease">
          {(detail) => (
            <ScrollContent query={query}>
              <LeaseContent detail={detail} />
            </ScrollContent>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

function TermsCard({ lease }: { lease: Lease }) {
  return (
    <CardList>
      <DetailRow label="Home" value={formatHome(lease.unit)} />
      <DetailRow label="Term" value={formatTerm(lease)} />
      <DetailRow label="Annual rent" value={formatAmount(lease.annualRent)} />
      <DetailRow
        label={lease.status === 'active' ? 'Deposit held' : 'Deposit'}
        value={formatAmount(lease.depositAmount)}
      />
    </CardList>
  );
}

function LeaseContent({ detail }: { detail: LeaseDetail }) {
  const { lease, schedule } = detail;
  const isActive = lease.status === 'active';
  const stage = getLeaseStage(detail);
  const canPlanMoveOut = isActive && (stage === 'mid_term' || stage === 'renewable');
  const hasSchedule = lease.status !== 'rejected' && lease.status !== 'cancelled';

  return (
    <>
      {isActive ? <ActiveLeaseSummary detail={detail} /> : <InactiveLeaseSummary detail={detail} />}
      <TermsCard lease={lease} />
      {hasSchedule && <LeaseSchedule schedule={schedule} isPressable />}
      {canPlanMoveOut && (
        <Button
          label="Plan a move-out"
          icon={DoorOpen}
          variant="secondary"
          onPress={() => router.push(`/leases/${lease.id}/move-out`)}
        />
      )}
    </>
  );
}
