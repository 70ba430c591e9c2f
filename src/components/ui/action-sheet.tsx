import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useRef } from 'react';

import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import type { Tone } from '@/constants/theme';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControls {
  title: string;
  subtitle?: string;
  /** A false entry is left out. */
  actions: (SheetAction | false)[];
  children?: ReactNode;
}

/** Runs the chosen action after it has closed, so the action can open another sheet or a picker. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction) {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenAction}>
      {children}
      <CardList>
        {actions.map(
          (action) =>
            action && (
              <ListRow key={action.title} {...action} onPress={() => chooseAction(action)} />
            ),
        )}
      </CardList>
    </Sheet>
  );
}
