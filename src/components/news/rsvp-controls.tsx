import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';

import type { Announcement } from '@/api/generated';
import { type EventPost, KIND_ICONS } from '@/components/news/post';
import { Banner } from '@/components/ui/banner';
import { Button, WriteButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Illustration } from '@/components/ui/illustration';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSetRsvp } from '@/queries/use-announcements';
import { usePushPermission, useRequestPushPermission } from '@/queries/use-push';
import { getNow, toDubaiTime } from '@/utils/dates';
import { playSuccessHaptic, showError, showSuccess } from '@/utils/feedback';

const REMINDER_LEAD_HOURS = 2;

interface RsvpControlsProps {
  event: Announcement & EventPost;
  onAddToCalendar: () => void;
  onShare: () => void;
}

export function RsvpControls(props: RsvpControlsProps) {
  const { event } = props;
  const setRsvp = useSetRsvp(event.id);
  const goingSheet = useDisclosure();
  const isFull = event.remainingCapacity === 0;

  function joinEvent() {
    setRsvp.mutate(true, {
      onSuccess: () => {
        playSuccessHaptic();
        goingSheet.open();
      },
      onError: showError,
    });
  }

  function leaveEvent() {
    setRsvp.mutate(false, {
      onSuccess: () => showSuccess("You're no longer going"),
      onError: showError,
    });
  }

  return (
    <>
      {event.hasRsvp ? (
        <Row justify="space-between">
          <Row isFlexible>
            <Icon icon={CircleCheck} size="large" color="success" />
            <Text weight="bold" color="success">
              You have a place
            </Text>
          </Row>
          <WriteButton
            label="I can't go"
            variant="secondary"
            isLoading={setRsvp.isPending}
            onPress={leaveEvent}
          />
        </Row>
      ) : (
        <WriteButton
          label={isFull ? 'This event is full' : "I'm going"}
          isDisabled={isFull}
          isLoading={setRsvp.isPending}
          onPress={joinEvent}
        />
      )}
      <GoingSheet {...goingSheet.sheetProps} {...props} />
    </>
  );
}

function GoingSheet({
  event,
  onAddToCalendar,
  onShare,
  ...sheetProps
}: RsvpControlsProps & SheetControls) {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const hasTimeForReminder =
    toDubaiTime(event.eventStart).diff(getNow(), 'hours') >= REMINDER_LEAD_HOURS;
  const willRemind = hasTimeForReminder && permission === 'granted';

  return (
    <Sheet
      {...sheetProps}
      illustration={<Illustration icon={KIND_ICONS.event} tone="accent" />}
      title="You're going"
      subtitle={willRemind ? "We'll remind you two hours before it starts." : 'See you there!'}
      footer={
        <>
          {hasTimeForReminder && permission === 'undetermined' && (
            <Banner
              icon={BellRing}
              message="Turn on notifications for a reminder two hours before."
              action={{ label: 'Turn on', onPress: requestPermission.mutate }}
            />
          )}
          <Button label="Add to calendar" icon={CalendarPlus} onPress={onAddToCalendar} />
          <WriteButton label="Share event" icon={Share} variant="secondary" onPress={onShare} />
        </>
      }
    />
  );
}
