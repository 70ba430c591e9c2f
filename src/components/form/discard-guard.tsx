import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** Asks before the back button, a swipe or a link leaves a screen with unsaved input. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you've entered here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      worksOffline
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
