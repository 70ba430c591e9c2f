import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { StateView, type StateViewProps } from '@/components/ui/state-view';

interface UnavailableScreenProps {
  title: string;
  query: ScreenQuery;
  state: StateViewProps;
}

/** Replaces a form that a record's state does not allow, and says why. */
export function UnavailableScreen({ title, query, state }: UnavailableScreenProps) {
  return (
    <Screen title={title} query={query}>
      <ScrollContent query={query}>
        <StateView {...state} />
      </ScrollContent>
    </Screen>
  );
}
