import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { LeaseDetail, MoveOut } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { SuccessScreen } from '@/components/layout/success-screen';
import { UnavailableScreen } from '@/components/layout/unavailable-screen';
import { isOpenMove } from '@/components/leases/lease-stage';
import { buildEnquiryAction } from '@/components/move-out/enquiry-action';
import { MoveOutForm } from '@/components/move-out/move-out-form';
import { MoveOutProgressScreen } from '@/components/move-out/move-out-progress-screen';
import { SettlementScreen } from '@/components/move-out/settlement-screen';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import type { StateViewProps } from '@/components/ui/state-view';
import { useRouteId } from '@/hooks/use-route-id';
import { useLease } from '@/queries/use-leases';
import { useSubmitMoveOut } from '@/queries/use-move-outs';
import { countDaysUntil, formatDate, toDubaiTime } from '@/utils/dates';

const TITLE = 'Move-out';

export function MoveOutScreen() {
  const leaseId = useRouteId();
  const query = useLease(leaseId);
  const submission = useSubmitMoveOut(leaseId);
  if (submission.data) return <NoticeSuccess leaseId={leaseId} moveOut={submission.data} />;

  function renderDetail(detail: LeaseDetail) {
    const { lease, moveOut } = detail;
    if (moveOut?.settlement) {
      const { settlement, maskedIban } = moveOut;
      return (
        <SettlementScreen
          query={query}
          lease={lease}
          settlement={settlement}
          maskedIban={maskedIban}
        />
      );
    }
    if (moveOut && isOpenMove(moveOut)) {
      return <MoveOutProgressScreen query={query} lease={lease} moveOut={moveOut} />;
    }
    const blocker = findMoveOutBlocker(detail);
    if (blocker) return <UnavailableScreen title={TITLE} query={query} state={blocker} />;
    return <MoveOutForm query={query} detail={detail} onSubmit={submission.mutateAsync} />;
  }

  return (
    <QueryScreen title={TITLE} query={query} subject="your move-out">
      {renderDetail}
    </QueryScreen>
  );
}

function findMoveOutBlocker(detail: LeaseDetail): StateViewProps | null {
  const { lease, renewal, earliestMoveOutDate } = detail;
  const action = {
    label: 'View your lease',
    variant: 'secondary' as const,
    onPress: () => router.dismissTo(`/leases/${lease.id}`),
  };
  if (lease.status !== 'active') {
    const message = 'A move-out needs an active lease.';
    return { icon: ScrollText, title: "This lease isn't active", message, action };
  }
  if (renewal?.status === 'renewal_pending') {
    const message = renewal.approvedAt
      ? 'Your renewal is approved. You can plan a move-out once the new lease starts.'
      : 'To move out instead, withdraw your renewal first.';
    return { icon: RefreshCw, title: "You're renewing this lease", message, action };
  }
  if (toDubaiTime(earliestMoveOutDate).isAfter(toDubaiTime(lease.endDate))) {
    const verb = countDaysUntil(lease.endDate) < 0 ? 'ended' : 'ends';
    return {
      icon: CalendarClock,
      tone: 'warning',
      title: "Let's arrange this together",
      message: `Your term ${verb} on ${formatDate(lease.endDate)}, so there's no time for 30 days' notice. Tell us your date and we'll book it for you.`,
      action: buildEnquiryAction(lease),
    };
  }
  return null;
}

function NoticeSuccess({ leaseId, moveOut }: { leaseId: string; moveOut: MoveOut }) {
  return (
    <SuccessScreen
      screenTitle={TITLE}
      icon={DoorOpen}
      title="We have your notice"
      message="We're sorry to see you go. We'll tell you as soon as your date is confirmed."
      onDone={() => router.dismissTo(`/leases/${leaseId}`)}
    >
      <CardList>
        <DetailRow label="Vacating date" value={formatDate(moveOut.vacatingDate)} />
        <DetailRow label="Refund account" value={moveOut.maskedIban} />
      </CardList>
    </SuccessScreen>
  );
}
