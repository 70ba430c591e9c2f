import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { Lease, MoveInPlan } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { SuccessScreen } from '@/components/layout/success-screen';
import { UnavailableScreen } from '@/components/layout/unavailable-screen';
import { isOpenMove } from '@/components/leases/lease-stage';
import { DepositReminder } from '@/components/move-in/deposit-reminder';
import { KeyDateCard } from '@/components/move-in/key-date-card';
import { MoveInForm } from '@/components/move-in/move-in-form';
import { MoveInStatus } from '@/components/move-in/move-in-status';
import type { StateViewProps } from '@/components/ui/state-view';
import { useRouteId } from '@/hooks/use-route-id';
import { useMoveInPlan, useSubmitMoveIn } from '@/queries/use-move-ins';

export function MoveInScreen() {
  const leaseId = useRouteId();
  const query = useMoveInPlan(leaseId);
  const submission = useSubmitMoveIn(leaseId);

  function renderMoveIn(plan: MoveInPlan) {
    const { lease, moveRequest } = plan;
    if (lease.status !== 'approved') {
      return (
        <UnavailableScreen title="Move-in" query={query} state={buildUnavailableState(lease)} />
      );
    }
    // A decision on the new request replaces the success screen.
    const isDecided =
      moveRequest?.id === submission.data?.id && moveRequest?.status !== 'submitted';
    if (submission.isSuccess && !isDecided) {
      return (
        <SuccessScreen
          screenTitle="Move-in"
          title="Move-in requested"
          message="We'll let you know as soon as the community team confirms the day."
          onDone={() => router.dismissTo('/')}
        >
          <DepositReminder plan={plan} />
          <KeyDateCard moveIn={submission.data} />
        </SuccessScreen>
      );
    }
    if (moveRequest && isOpenMove(moveRequest) && !submission.isPending) {
      return <MoveInStatus plan={plan} moveIn={moveRequest} query={query} />;
    }
    return <MoveInForm plan={plan} onSubmit={submission.mutateAsync} />;
  }

  return (
    <QueryScreen title="Move-in" query={query} subject="your move-in">
      {renderMoveIn}
    </QueryScreen>
  );
}

function buildUnavailableState(lease: Lease): StateViewProps {
  if (lease.status === 'applied') {
    return {
      icon: FileClock,
      title: 'Your application is under review',
      message: "You can plan your move-in as soon as it's approved.",
      action: { label: 'Go to Home', onPress: () => router.dismissTo('/') },
    };
  }
  if (lease.status === 'active' || lease.status === 'ended') {
    return {
      icon: KeyRound,
      tone: 'success',
      title: 'Your move-in is complete',
      message: `You collected the keys to ${lease.unit.code}.`,
      action: { label: 'View your lease', onPress: () => router.replace(`/leases/${lease.id}`) },
    };
  }
  return {
    icon: House,
    tone: 'warning',
    title: 'This application is closed',
    message: lease.cancelReason || `${lease.unit.code} is no longer reserved for you.`,
    action: { label: 'Find a home', onPress: () => router.replace('/units') },
  };
}
