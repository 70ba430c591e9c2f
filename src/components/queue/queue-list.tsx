import { Fragment, useState } from 'react';

import type { Lease } from '@/api/generated';
import {
  ApproveApplicationSheet,
  RejectApplicationSheet,
} from '@/components/applications/application-sheets';
import { PagedList } from '@/components/layout/paged-list';
import { PushPrompt } from '@/components/notifications/push-prompt';
import { QueueApplicationCard } from '@/components/queue/queue-application-card';
import { QueueRow } from '@/components/queue/queue-row';
import { SkeletonDetail } from '@/components/ui/skeleton';
import type { StateViewProps } from '@/components/ui/state-view';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { QueueQuery } from '@/queries/use-queue';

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
