import { router } from 'expo-router';

import type { Lease, LeaseStatus } from '@/api/generated';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { formatHome, formatTerm } from '@/components/leases/lease-labels';
import { LEASE_STATUS_PILLS } from '@/components/leases/lease-pills';
import { LeaseSummaryCard } from '@/components/leases/lease-summary-card';
import { DetailRow } from '@/components/ui/detail-row';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { useLeases } from '@/queries/use-leases';
import { formatAmount } from '@/utils/numbers';

const PAST_STATUSES: LeaseStatus[] = ['ended', 'rejected', 'cancelled'];

export function LeasesScreen() {
  const query = useLeases();
  return (
    <Screen title="Your leases" query={query}>
      <PagedList
        query={query}
        subject="your leases"
        empty={buildNoLeaseState('Once you apply for a home, its terms and schedule show here.')}
        renderRow={renderLease}
      />
    </Screen>
  );
}

/** The server lists open leases first, so the first past one starts the second group. */
function renderLease(lease: Lease, index: number, leases: Lease[]) {
  const card = <LeaseCard lease={lease} />;
  const firstPastIndex = leases.findIndex(({ status }) => PAST_STATUSES.includes(status));
  return index === firstPastIndex ? <Section title="Past leases">{card}</Section> : card;
}

function LeaseCard({ lease }: { lease: Lease }) {
  const pill = LEASE_STATUS_PILLS[lease.status];
  return (
    <Touchable
      label={`${formatHome(lease.unit)}, ${pill.label}, ${formatTerm(lease)}`}
      onPress={() => router.push(`/leases/${lease.id}`)}
    >
      <LeaseSummaryCard lease={lease}>
        <DetailRow label="Term" value={formatTerm(lease)} isCompact />
        <DetailRow label="Annual rent" value={formatAmount(lease.annualRent)} isCompact />
      </LeaseSummaryCard>
    </Touchable>
  );
}
