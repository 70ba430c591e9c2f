import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { StateView } from '@/components/ui/state-view';
import { playSuccessHaptic } from '@/utils/feedback';

interface SuccessScreenProps {
  screenTitle: string;
  title: string;
  /** Says what happens next. */
  message: string;
  icon?: LucideIcon;
  doneLabel?: string;
  onDone: () => void;
  /** A summary of what was sent. */
  children?: ReactNode;
}

export function SuccessScreen({
  screenTitle,
  title,
  message,
  icon = Check,
  doneLabel = 'Done',
  onDone,
  children,
}: SuccessScreenProps) {
  useEffect(playSuccessHaptic, []);
  return (
    <Screen
      title={screenTitle}
      leading={<RoundButton icon={X} label="Close" onPress={onDone} />}
      footer={<Button label={doneLabel} onPress={onDone} />}
    >
      <ScrollContent>
        <StateView icon={icon} tone="success" title={title} message={message} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
