import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { MoveOut } from '@/api/generated';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatDate, formatDay } from '@/utils/dates';

/** The steps of an open move-out, or what follows the notice when there is none yet. */
export function MoveOutSteps({ moveOut }: { moveOut?: MoveOut }) {
  const isScheduled = moveOut?.status === 'scheduled';
  return (
    <CardList>
      {moveOut && (
        <ListRow
          icon={Check}
          tone="success"
          title="Notice sent"
          subtitle={formatDate(moveOut.createdAt)}
        />
      )}
      {isScheduled ? (
        <ListRow
          icon={Check}
          tone="success"
          title="Date confirmed"
          subtitle={formatDate(moveOut.vacatingDate)}
        />
      ) : (
        <ListRow
          icon={CalendarCheck}
          tone="info"
          title="We confirm your date"
          subtitle="Until then, you can withdraw"
        />
      )}
      <ListRow
        icon={KeyRound}
        tone={isScheduled ? 'info' : 'neutral'}
        title="Return your keys"
        subtitle={
          isScheduled
            ? `We inspect your home on ${formatDay(moveOut.vacatingDate)}`
            : 'We inspect your home on your last day'
        }
      />
      <ListRow
        icon={Banknote}
        tone="neutral"
        title="We settle your account"
        subtitle="Your deposit and unused rent, less anything you owe"
      />
    </CardList>
  );
}
