import { useQueryClient } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, use } from 'react';

import { isNotFound, toApiError } from '@/api/api-error';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { IsTabScreenContext } from '@/components/layout/tab-screen-context';
import { SkeletonDetail, SkeletonScreen } from '@/components/ui/skeleton';
import { ErrorState, StateView } from '@/components/ui/state-view';
import { goBack } from '@/utils/navigation';

export interface QueryFallbackProps {
  /** What the query loads, to complete "We couldn't load …": "your requests". */
  subject: string;
  /** Skeleton shapes like the loaded screen's. */
  skeleton?: ReactNode;
  /** Replaces the default text for a record that has been deleted. */
  notFound?: { title: string; message: string };
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: ScreenQuery<Data>;
  children: (data: Data) => ReactNode;
}

const NOT_FOUND = { title: 'This is no longer available', message: 'It may have been removed.' };

/** Inside a `Screen`: renders `children`, or the loading, error, offline or deleted state. */
export function QueryState<Data>({ children, ...props }: QueryStateProps<Data>) {
  const data = getShownData(props.query);
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}

interface QueryScreenProps<Data> extends QueryStateProps<Data> {
  title: string;
  /** What a list already knows about the record, shown until the record arrives. */
  summary?: ReactNode;
}

/** Like `QueryState`, for a screen whose title bar or footer needs the data. */
export function QueryScreen<Data>({ title, summary, children, ...props }: QueryScreenProps<Data>) {
  const data = getShownData(props.query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title} toolbar={summary}>
      <QueryFallback {...props} />
    </Screen>
  );
}

function getShownData<Data>({ data, error }: ScreenQuery<Data>): Data | undefined {
  return isNotFound(error) ? undefined : data;
}

function QueryFallback({
  query,
  subject,
  skeleton = <SkeletonDetail />,
  notFound = NOT_FOUND,
}: QueryFallbackProps & { query: ScreenQuery }) {
  const queryClient = useQueryClient();
  const isTabScreen = use(IsTabScreenContext);
  const backAction = isTabScreen
    ? undefined
    : { label: 'Go back', variant: 'secondary' as const, onPress: goBack };

  // The screen's other queries have usually failed for the same reason.
  function refetchFailedQueries() {
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  if (isNotFound(query.error)) {
    return (
      <ScrollContent>
        <StateView icon={SearchX} {...notFound} action={backAction} />
      </ScrollContent>
    );
  }
  if (query.isPaused) {
    return (
      <ScrollContent>
        <StateView
          icon={WifiOff}
          tone="warning"
          title="Nothing saved on this phone yet"
          message={`We'll load ${subject} as soon as you're back online.`}
          action={backAction}
        />
      </ScrollContent>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ScrollContent>
        <ErrorState
          title={`We couldn't load ${subject}`}
          message={toApiError(query.error).message}
          onRetry={refetchFailedQueries}
        />
      </ScrollContent>
    );
  }
  return <SkeletonScreen>{skeleton}</SkeletonScreen>;
}
