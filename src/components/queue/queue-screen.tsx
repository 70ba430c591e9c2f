import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import type { QueueKind } from '@/api/generated';
import { SlateScreen } from '@/components/layout/slate-screen';
import { AccountButton } from '@/components/queue/account-button';
import { CommunityChooser } from '@/components/queue/community-chooser';
import { KindChips } from '@/components/queue/kind-chips';
import { QueueList } from '@/components/queue/queue-list';
import { RoundButton } from '@/components/ui/round-button';
import type { StateViewProps } from '@/components/ui/state-view';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useQueue } from '@/queries/use-queue';
import { formatNumber } from '@/utils/numbers';

export function QueueScreen() {
  const isNarrow = useIsNarrow();
  const [communityId, setCommunityId] = useState<string>();
  const [kind, setKind] = useState<QueueKind>();
  // The header reads the unfiltered queue, so that it holds still while a kind loads.
  const totals = useQueue({ communityId }).data;
  const query = useQueue({ communityId, kind });

  const emptyState: StateViewProps = {
    icon: CheckCheck,
    tone: 'success',
    title: kind ? 'None of these left' : "You're all caught up",
    message: 'New applications, documents, moves and enquiries appear here as they arrive.',
    action: kind
      ? { label: 'Show everything', variant: 'secondary', onPress: () => setKind(undefined) }
      : { label: 'Look up a tenancy', variant: 'secondary', onPress: openTenancySearch },
  };

  return (
    <SlateScreen
      title={formatTitle(totals?.count, isNarrow)}
      subtitle={<CommunityChooser value={communityId} onChange={setCommunityId} />}
      query={query}
      action={
        <>
          <RoundButton
            icon={Search}
            variant="onDark"
            label="Find a tenancy"
            onPress={openTenancySearch}
          />
          <AccountButton />
        </>
      }
      toolbar={
        totals &&
        (totals.count > 0 || kind !== undefined) && (
          <KindChips counts={totals.kindCounts} value={kind} onChange={setKind} />
        )
      }
    >
      <QueueList key={`${communityId}/${kind}`} query={query} empty={emptyState} />
    </SlateScreen>
  );
}

function formatTitle(itemCount: number | undefined, isNarrow: boolean): string {
  if (itemCount === undefined) return 'Your queue';
  if (itemCount === 0) return 'Nothing waiting';
  return `${formatNumber(itemCount)} ${isNarrow ? 'waiting' : 'waiting for you'}`;
}

function openTenancySearch() {
  router.push('/staff/tenancies');
}
