import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Lease } from '@/api/generated';
import { UnitCoverCard } from '@/components/home/unit-cover-card';
import { Banner } from '@/components/ui/banner';
import { Button, WriteButton } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDismissRejection } from '@/queries/use-applications';
import { showError } from '@/utils/feedback';
import { joinParts } from '@/utils/text';

export function RejectedCard({ lease }: { lease: Lease }) {
  const dismissal = useDismissRejection(lease.id);
  return (
    <ClosedLeaseCard lease={lease} title="Your application wasn't approved">
      <Banner tone="danger" message={lease.rejectReason} />
      <Column gap="sm">
        <Button label="Find another home" onPress={openUnitSearch} />
        <WriteButton
          label="Dismiss"
          variant="secondary"
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate(undefined, { onError: showError })}
        />
      </Column>
    </ClosedLeaseCard>
  );
}

export function CancelledCard({ lease }: { lease: Lease }) {
  return (
    <ClosedLeaseCard lease={lease} title="Your application was cancelled">
      <Banner tone="warning" message={lease.cancelReason} />
      <Button label="Find another home" onPress={openUnitSearch} />
    </ClosedLeaseCard>
  );
}

export function EndedCard({ lease }: { lease: Lease }) {
  return (
    <ClosedLeaseCard lease={lease} title="You've moved out">
      <Text color="textSecondary">
        Thank you for living with us. Your settlement and receipts stay here for you.
      </Text>
      <Column gap="sm">
        <Button
          label="See your settlement"
          onPress={() => router.push(`/leases/${lease.id}/move-out`)}
        />
        <Button label="Find a home" variant="secondary" onPress={openUnitSearch} />
      </Column>
    </ClosedLeaseCard>
  );
}

interface ClosedLeaseCardProps {
  lease: Lease;
  title: string;
  children: ReactNode;
}

function ClosedLeaseCard({ lease: { unit }, title, children }: ClosedLeaseCardProps) {
  return (
    <UnitCoverCard unit={unit}>
      <Column>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {joinParts(unit.code, unit.communityName)}
        </Text>
      </Column>
      {children}
    </UnitCoverCard>
  );
}

function openUnitSearch() {
  router.push('/units');
}
