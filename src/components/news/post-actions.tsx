import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';

import { getEventPhase, isEvent, type Post } from '@/components/news/post';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { RoundButton } from '@/components/ui/round-button';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import {
  useCancelEvent,
  useDeleteAnnouncement,
  usePinAnnouncement,
} from '@/queries/use-staff-announcements';
import { showError, showSuccess } from '@/utils/feedback';
import { formatCount } from '@/utils/numbers';

export function PostActions({ post }: { post: Post }) {
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const menu = useDisclosure();
  const cancelSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const pin = usePinAnnouncement(post.id);
  const cancellation = useCancelEvent(post.id);
  const deletion = useDeleteAnnouncement(post.id);
  const isCancellable = isEvent(post) && ['upcoming', 'started'].includes(getEventPhase(post));
  const attendeeNote =
    isCancellable && post.rsvpCount > 0
      ? ` We'll tell the ${formatCount(post.rsvpCount, 'person', 'people')} going.`
      : '';

  function togglePin() {
    pin.mutate(!post.isPinned, {
      onSuccess: ({ isPinned }) => showSuccess(isPinned ? 'Pinned to the top' : 'Unpinned'),
      onError: showError,
    });
  }

  async function cancelEvent() {
    await cancellation.mutateAsync();
    showSuccess('Event cancelled');
  }

  async function deletePost() {
    await deletion.mutateAsync();
    showSuccess('Post deleted');
    closeScreen();
  }

  return (
    <>
      <RoundButton icon={Ellipsis} label="Manage post" isDisabled={!isOnline} onPress={menu.open} />
      <ActionSheet
        {...menu.sheetProps}
        title="Manage post"
        actions={[
          post.isPinned
            ? { title: 'Unpin', icon: PinOff, onPress: togglePin }
            : { title: 'Pin to the top', icon: Pin, onPress: togglePin },
          isCancellable && {
            title: 'Cancel event',
            icon: CalendarX,
            tone: 'warning',
            onPress: cancelSheet.open,
          },
          { title: 'Delete post', icon: Trash, tone: 'danger', onPress: deleteSheet.open },
        ]}
      />
      <ConfirmSheet
        {...cancelSheet.sheetProps}
        title="Cancel this event?"
        message={`It stays in the feed, marked as cancelled, and can't be reopened.${attendeeNote}`}
        confirmLabel="Yes, cancel it"
        isDestructive
        onConfirm={cancelEvent}
      />
      <ConfirmSheet
        {...deleteSheet.sheetProps}
        title="Delete this post?"
        message={`It's removed for everyone, and can't be restored.${attendeeNote}`}
        confirmLabel="Yes, delete it"
        isDestructive
        onConfirm={deletePost}
      />
    </>
  );
}
