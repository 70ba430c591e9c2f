import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { isNotFound } from '@/api/api-error';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-device-status';
import { countDaysUntil, formatShortDate, formatTime } from '@/utils/dates';

/** Says that the phone is offline, or that the content shown could not be refreshed. */
export function ConnectionBanner({ query }: { query?: ScreenQuery }) {
  const isOnline = useIsOnline();
  const age = query?.dataUpdatedAt ? describeAge(new Date(query.dataUpdatedAt)) : '';

  if (!isOnline) {
    return <Banner tone="warning" icon={WifiOff} title="You're offline." message={age} />;
  }
  if (query && hasRefreshFailed(query)) {
    return (
      <Banner
        tone="warning"
        icon={CloudAlert}
        title="Couldn't refresh."
        message={age}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return null;
}

function hasRefreshFailed({ data, error, isFetchNextPageError }: ScreenQuery): boolean {
  return data !== undefined && error !== null && !isNotFound(error) && !isFetchNextPageError;
}

function describeAge(updatedAt: Date): string {
  const day = countDaysUntil(updatedAt) === 0 ? '' : `${formatShortDate(updatedAt)}, `;
  return `Last updated ${day}${formatTime(updatedAt)}.`;
}
