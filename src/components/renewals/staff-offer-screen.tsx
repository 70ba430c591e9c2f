import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { OfferReview } from '@/api/generated';
import { QueryScreen } from '@/components/layout/query-state';
import { UnavailableScreen } from '@/components/layout/unavailable-screen';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { StaffOfferForm } from '@/components/renewals/staff-offer-form';
import type { StateViewProps } from '@/components/ui/state-view';
import { useRouteId } from '@/hooks/use-route-id';
import { useOfferReview } from '@/queries/use-renewals';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { goBack } from '@/utils/navigation';

const TITLE = 'Renewal offer';

export function StaffOfferScreen() {
  const query = useOfferReview(useRouteId());
  return (
    <QueryScreen title={TITLE} query={query} subject="this lease" summary={<QueueItemSummary />}>
      {(review) => {
        const blocker = findOfferBlocker(review);
        if (blocker) return <UnavailableScreen title={TITLE} query={query} state={blocker} />;
        return <StaffOfferForm title={TITLE} query={query} review={review} />;
      }}
    </QueryScreen>
  );
}

function findOfferBlocker(review: OfferReview): StateViewProps | null {
  const { lease, renewal, openMoveOutId, offerWindowStartDate } = review;
  const backAction = { label: 'Go back', variant: 'secondary' as const, onPress: goBack };
  if (lease.status !== 'active') {
    const message = 'Only an active lease can be renewed.';
    return { icon: ScrollText, title: "This lease isn't active", message, action: backAction };
  }
  if (renewal?.status === 'renewal_pending') {
    return {
      icon: RefreshCw,
      tone: 'success',
      title: 'The offer was accepted',
      message: "Its rent can't change now.",
      action: {
        label: 'View the renewal',
        onPress: () => router.replace(`/staff/renewals/${renewal.id}`),
      },
    };
  }
  if (openMoveOutId) {
    return {
      icon: DoorOpen,
      title: 'This resident is moving out',
      message: "A lease with a move-out in progress can't be renewed as well.",
      action: {
        label: 'View the move-out',
        onPress: () => router.replace(`/staff/move-outs/${openMoveOutId}`),
      },
    };
  }
  if (countDaysUntil(offerWindowStartDate) > 0) {
    const message = `You can send an offer from ${formatDate(offerWindowStartDate)}. It will be in your queue then.`;
    return { icon: CalendarClock, title: "It's a little early", message, action: backAction };
  }
  return null;
}
