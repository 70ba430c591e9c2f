import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScreenQuery } from '@/components/layout/screen-query';
import { Banner } from '@/components/ui/banner';

interface InlineQueryFallbackProps {
  query: ScreenQuery;
  /** What the query loads, to complete "We couldn't load …": "the slots". */
  subject: string;
  skeleton: ReactNode;
}

interface InlineQueryStateProps<Data> extends InlineQueryFallbackProps {
  query: ScreenQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Like `QueryState`, for one section of a screen that has otherwise loaded. */
export function InlineQueryState<Data>({ children, ...props }: InlineQueryStateProps<Data>) {
  const { data } = props.query;
  return data === undefined ? <InlineQueryFallback {...props} /> : children(data);
}

/** The loading, error or offline state of a query that has no data. */
export function InlineQueryFallback({ query, subject, skeleton }: InlineQueryFallbackProps) {
  if (query.isPaused) {
    return <Banner tone="neutral" message={`We'll load ${subject} when you're back online.`} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        message={`We couldn't load ${subject}.`}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </View>
  );
}
