import { router } from 'expo-router';

import type { QueueItem } from '@/api/generated';
import { DOCUMENT_TYPES } from '@/components/documents/document';
import { describeQueueItem, QUEUE_KINDS } from '@/components/queue/queue-items';
import { ListRow } from '@/components/ui/list-row';
import { joinParts } from '@/utils/text';

export function QueueRow({ item, isPressable = true }: { item: QueueItem; isPressable?: boolean }) {
  const { title, timing, href } = describeQueueItem(item);
  const { icon, tone } = QUEUE_KINDS[item.kind];
  return (
    <ListRow
      icon={item.documentType ? DOCUMENT_TYPES[item.documentType].icon : icon}
      tone={tone}
      title={title}
      subtitle={joinParts(item.fullName, item.unitCode, timing)}
      onPress={isPressable ? () => router.push(href) : undefined}
    />
  );
}
