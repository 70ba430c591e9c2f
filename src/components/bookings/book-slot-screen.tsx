import { useState } from 'react';

import type { Amenity, SlotAvailability } from '@/api/generated';
import { AMENITY_NOT_FOUND, AmenityLayout } from '@/components/amenities/amenity-layout';
import { DAY_TILE_HEIGHT, DayStrip } from '@/components/amenities/day-strip';
import { BookingFooter } from '@/components/bookings/booking-footer';
import { SlotGrid, SlotGridSkeleton } from '@/components/bookings/slot-grid';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import { QueryScreen } from '@/components/layout/query-state';
import { Banner } from '@/components/ui/banner';
import { SkeletonBlock, SkeletonLines } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRouteId } from '@/hooks/use-route-id';
import { useAmenity, useBookingOptions, useSlots } from '@/queries/use-bookings';
import { DATE_FORMAT } from '@/utils/dates';
import { goBack } from '@/utils/navigation';

export function BookSlotScreen() {
  const query = useAmenity(useRouteId());
  return (
    <QueryScreen
      title="Book a slot"
      query={query}
      subject="this amenity"
      notFound={AMENITY_NOT_FOUND}
      skeleton={
        <>
          <SkeletonBlock height={150} />
          <SkeletonLines />
          <ScheduleSkeleton />
        </>
      }
    >
      {(amenity) => <SlotPicker amenity={amenity} />}
    </QueryScreen>
  );
}

function SlotPicker({ amenity }: { amenity: Amenity }) {
  const now = useCurrentTime();
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenStart, setChosenStart] = useState<string>();

  // Cached responses can hold days and slots that have since passed.
  const optionsQuery = useBookingOptions(amenity.id);
  const today = now.format(DATE_FORMAT);
  const dates = optionsQuery.data?.bookableDates.filter((day) => day >= today) ?? [];
  const date = dates.find((day) => day === chosenDate) ?? dates[0];
  const slotsQuery = useSlots(amenity.id, date);
  const slots = slotsQuery.data?.filter(({ start }) => now.isBefore(start)) ?? [];

  const slot = slots.find(({ start, status }) => start === chosenStart && status === 'available');
  const isLate = slot !== undefined && now.isAfter(slot.cancellationDeadline);
  const hasReachedLimit = optionsQuery.data?.hasReachedBookingLimit ?? false;

  return (
    <AmenityLayout
      amenity={amenity}
      query={date ? slotsQuery : optionsQuery}
      footer={
        <BookingFooter
          amenity={amenity}
          date={date}
          slot={slot}
          isLate={isLate}
          isDisabled={hasReachedLimit}
        />
      }
    >
      {hasReachedLimit && (
        <Banner
          tone="warning"
          message="You have 2 upcoming bookings here, which is the limit. Cancel one, or book again once it has started."
          action={{ label: 'View', onPress: goBack }}
        />
      )}
      <InlineQueryState query={optionsQuery} subject="the slots" skeleton={<ScheduleSkeleton />}>
        {() =>
          date ? (
            <>
              <DayStrip dates={dates} value={date} onChange={setChosenDate} />
              <InlineQueryState
                query={slotsQuery}
                subject="the slots"
                skeleton={<SlotGridSkeleton />}
              >
                {() => (
                  <>
                    <DayNotices slots={slots} />
                    <SlotGrid
                      slots={slots}
                      capacity={amenity.capacity}
                      selectedStart={slot?.start}
                      onSelect={setChosenStart}
                    />
                    <CancellationNotice isLate={isLate} />
                  </>
                )}
              </InlineQueryState>
            </>
          ) : (
            <Banner message="Bookings must be within your tenancy, and it covers none of the next 30 days." />
          )
        }
      </InlineQueryState>
    </AmenityLayout>
  );
}

/** Explains a day's closures, or that it has nothing left to book. */
function DayNotices({ slots }: { slots: SlotAvailability[] }) {
  const closureReasons = [...new Set(slots.map((slot) => slot.closureReason).filter(Boolean))];
  if (closureReasons.length > 0) {
    return closureReasons.map((reason) => (
      <Banner key={reason} tone="warning" title="Closure." message={reason} />
    ));
  }
  if (slots.some((slot) => slot.status === 'available')) return null;
  return <Banner tone="neutral" message="Nothing is left on this day. Try another." />;
}

function CancellationNotice({ isLate }: { isLate: boolean }) {
  return isLate ? (
    <Banner tone="warning" message="This slot starts within 2 hours, so it can't be cancelled." />
  ) : (
    <Banner message="You can cancel up to 2 hours before it starts." />
  );
}

function ScheduleSkeleton() {
  return (
    <Column gap="lg">
      <SkeletonBlock height={DAY_TILE_HEIGHT} />
      <SlotGridSkeleton />
    </Column>
  );
}
