import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { LeaseDetail, Renewal } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { SuccessScreen } from '@/components/layout/success-screen';
import { UnavailableScreen } from '@/components/layout/unavailable-screen';
import { formatHome, formatTerm } from '@/components/leases/lease-labels';
import { getLeaseStage } from '@/components/leases/lease-stage';
import { RenewForm } from '@/components/renewals/renew-form';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import type { StateViewProps } from '@/components/ui/state-view';
import { useRouteId } from '@/hooks/use-route-id';
import { useLease } from '@/queries/use-leases';
import { useAcceptOffer } from '@/queries/use-renewals';
import { formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

const TITLE = 'Renew your lease';

export function RenewScreen() {
  const leaseId = useRouteId();
  const query = useLease(leaseId);
  const acceptance = useAcceptOffer(leaseId);
  if (acceptance.data?.renewal) {
    return <RenewalSuccess detail={acceptance.data} renewal={acceptance.data.renewal} />;
  }

  return (
    <QueryScreen title={TITLE} query={query} subject="your offer">
      {(detail) => {
        const blocker = findRenewalBlocker(detail);
        if (blocker) return <UnavailableScreen title={TITLE} query={query} state={blocker} />;
        return <RenewForm title={TITLE} detail={detail} onAccept={acceptance.mutateAsync} />;
      }}
    </QueryScreen>
  );
}

function findRenewalBlocker(detail: LeaseDetail): StateViewProps | null {
  const { lease, offer, renewalWindowStartDate } = detail;
  const stage = getLeaseStage(detail);
  const action = {
    label: 'View your lease',
    variant: 'secondary' as const,
    onPress: () => router.dismissTo(`/leases/${lease.id}`),
  };
  if (lease.status !== 'active') {
    const message = 'Only an active lease can be renewed.';
    return { icon: ScrollText, title: "This lease isn't active", message, action };
  }
  if (stage === 'moving_out') {
    const message = "A lease with a move-out in progress can't be renewed as well.";
    return { icon: DoorOpen, title: "You're moving out", message, action };
  }
  if (stage === 'renewing') {
    const message = "You've accepted your offer, so there's nothing more to do here.";
    return { icon: RefreshCw, tone: 'success', title: "You're staying on", message, action };
  }
  if (stage === 'mid_term') {
    const message = `Renewal opens on ${formatDate(renewalWindowStartDate)}, 90 days before your lease ends.`;
    return { icon: CalendarClock, title: "It's a little early", message, action };
  }
  if (!offer) {
    const message = "We'll tell you as soon as next year's rent is ready.";
    return { icon: Hourglass, title: 'Your offer is being prepared', message, action };
  }
  return null;
}

function RenewalSuccess({ detail, renewal }: { detail: LeaseDetail; renewal: Renewal }) {
  // A backdated renewal starts as soon as it is accepted.
  const hasStarted = renewal.status === 'active';
  return (
    <SuccessScreen
      screenTitle="Renewal"
      title="You're staying another year"
      message={
        hasStarted
          ? 'Your new lease has started, and its instalments are in Payments.'
          : "We'll review your renewal and let you know. There's nothing to pay yet."
      }
      onDone={() => router.dismissTo(`/leases/${hasStarted ? renewal.id : detail.lease.id}`)}
    >
      <CardList>
        <DetailRow label="Home" value={formatHome(detail.lease.unit)} />
        <DetailRow label="New term" value={formatTerm(detail.nextTerm)} />
        <DetailRow label="Annual rent" value={formatAmount(renewal.annualRent)} />
        <DetailRow label="Instalments" value={String(renewal.instalments)} />
      </CardList>
    </SuccessScreen>
  );
}
