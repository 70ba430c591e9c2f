import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';

import type { LeaseDetail } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ActiveLeaseSummary } from '@/components/leases/active-lease-summary';
import { InactiveLeaseSummary } from '@/components/leases/inactive-lease-summary';
import { formatHome, formatTerm } from '@/components/leases/lease-labels';
import { LeaseSchedule } from '@/components/leases/lease-schedule';
import { getLeaseStage } from '@/components/leases/lease-stage';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { useRouteId } from '@/hooks/use-route-id';
import { useLease } from '@/queries/use-leases';
import { formatAmount } from '@/utils/numbers';

const TITLE = 'Your lease';

export function LeaseScreen() {
  const query = useLease(useRouteId());
  return (
    <QueryScreen title={TITLE} query={query} subject="your lease">
      {(detail) => (
        <Screen title={TITLE} query={query}>
          <ScrollContent query={query}>
            <LeaseContent detail={detail} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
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
      <CardList>
        <DetailRow label="Home" value={formatHome(lease.unit)} />
        <DetailRow label="Term" value={formatTerm(lease)} />
        <DetailRow label="Annual rent" value={formatAmount(lease.annualRent)} />
        <DetailRow
          label={isActive ? 'Deposit held' : 'Deposit'}
          value={formatAmount(lease.depositAmount)}
        />
      </CardList>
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
