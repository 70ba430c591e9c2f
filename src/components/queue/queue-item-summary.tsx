import { QueueRow } from '@/components/queue/queue-row';
import { CardList } from '@/components/ui/card';
import { useRouteId } from '@/hooks/use-route-id';
import { useCachedQueueItem } from '@/queries/use-queue';

/** The Queue row of the current route's record, if the Queue has loaded it. */
export function QueueItemSummary() {
  const item = useCachedQueueItem(useRouteId());
  if (!item) return null;
  return (
    <CardList>
      <QueueRow item={item} isPressable={false} />
    </CardList>
  );
}
