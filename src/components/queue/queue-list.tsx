import { router } from 'expo-router';
import { Fragment, useState } from 'react';

import type { Lease, QueueItem } from '@/api/generated';
import {
  ApproveApplicationSheet,
  RejectApplicationSheet,
} from '@/components/applications/application-sheets';
import { DOCUMENT_TYPES } from '@/components/documents/document';
import { PagedList } from '@/components/layout/paged-list';
import { PushPrompt } from '@/components/notifications/push-prompt';
import { QueueApplicationCard } from '@/components/queue/queue-application-card';
import { describeQueueItem, QUEUE_KINDS } from '@/components/queue/queue-items';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonDetail } from '@/components/ui/skeleton';
import type { StateViewProps } from '@/components/ui/state-view';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { QueueQuery } from '@/queries/use-queue';
import { joinParts } from '@/utils/text';

export function QueueList({ query, empty }: { query: QueueQuery; empty: StateViewProps }) {
  // The sheets outlive the card, so that staff who decide second are told who was first.
  const [selectedLease, setSelectedLease] = useState<Lease>();
  const approval = useDisclosure();
  const rejection = useDisclosure();
  const application = query.data?.firstApplication;

  function startDecision(lease: Lease, openSheet: () => void) {
    setSelectedLease(lease);
    openSheet();
  }

  return (
    <>
      <PagedList
        query={query}
        subject="the queue"
        isGrouped
        skeleton={<SkeletonDetail />}
        empty={application ? null : empty}
        header={
          application && (
            <QueueApplicationCard
              item={application}
              onApprove={(lease) => startDecision(lease, approval.open)}
              onReject={(lease) => startDecision(lease, rejection.open)}
            />
          )
        }
        footer={<PushPrompt message="Hear straight away when a resident needs you." />}
        renderRow={(item) => <QueueRow item={item} />}
      />
      {selectedLease && (
        <Fragment key={selectedLease.id}>
          <ApproveApplicationSheet lease={selectedLease} {...approval.sheetProps} />
          <RejectApplicationSheet lease={selectedLease} {...rejection.sheetProps} />
        </Fragment>
      )}
    </>
  );
}

function QueueRow({ item }: { item: QueueItem }) {
  const { title, timing, href } = describeQueueItem(item);
  const { icon, tone } = QUEUE_KINDS[item.kind];
  return (
    <ListRow
      icon={item.documentType ? DOCUMENT_TYPES[item.documentType].icon : icon}
      tone={tone}
      title={title}
      subtitle={joinParts(item.fullName, item.unitCode, timing)}
      onPress={() => router.push(href)}
    />
  );
}
