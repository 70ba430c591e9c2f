import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import type { Closure } from '@/api/generated';
import { formatPeriod } from '@/components/amenities/schedule-format';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import { CardList } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';
import { TextLink } from '@/components/ui/text-link';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useClosures, useDeleteClosure } from '@/queries/use-staff-amenities';
import { showSuccess } from '@/utils/feedback';

export function ClosureSection({ amenityId }: { amenityId: string }) {
  const isOnline = useIsOnline();
  const query = useClosures(amenityId);
  const deletion = useDeleteClosure();
  const sheet = useDisclosure();
  const [chosenClosure, setChosenClosure] = useState<Closure>();

  function requestRemoval(closure: Closure) {
    setChosenClosure(closure);
    sheet.open();
  }

  async function removeClosure(closure: Closure) {
    await deletion.mutateAsync(closure.id);
    showSuccess('Closure removed');
  }

  return (
    <Section
      title="Closures"
      action={
        <TextLink
          label="Add a closure"
          isDisabled={!isOnline}
          onPress={() => router.push(`/staff/amenities/${amenityId}/close`)}
        />
      }
    >
      <InlineQueryState query={query} subject="the closures" skeleton={<SkeletonRows count={1} />}>
        {(closures) => (
          <CardList>
            {closures.length === 0 && (
              <ListRow
                icon={CalendarCheck}
                title="None planned"
                subtitle="Add one for cleaning, repairs or an event."
              />
            )}
            {closures.map((closure) => (
              <ListRow
                key={closure.id}
                title={closure.reason}
                subtitle={formatPeriod(closure)}
                trailing={
                  <TextLink
                    label="Remove"
                    accessibilityLabel={`Remove closure, ${closure.reason}`}
                    isDisabled={!isOnline}
                    onPress={() => requestRemoval(closure)}
                  />
                }
              />
            ))}
          </CardList>
        )}
      </InlineQueryState>
      {chosenClosure && (
        <ConfirmSheet
          {...sheet.sheetProps}
          title="Remove this closure?"
          message={`Residents can book ${formatPeriod(chosenClosure)} again. Bookings that it cancelled stay cancelled.`}
          confirmLabel="Remove closure"
          isDestructive
          onConfirm={() => removeClosure(chosenClosure)}
        />
      )}
    </Section>
  );
}
