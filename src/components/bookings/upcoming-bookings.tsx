import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Amenity, Booking } from '@/api/generated';
import { formatPeriod } from '@/components/amenities/schedule-format';
import { getCommunityNames } from '@/components/bookings/amenity-grid';
import { BOOKING_STATUS_PILLS, BookingRow } from '@/components/bookings/booking-row';
import { CardList } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCancelBooking } from '@/queries/use-bookings';
import { showSuccess } from '@/utils/feedback';

interface UpcomingBookingsProps {
  bookings: Booking[];
  amenities: Amenity[];
}

export function UpcomingBookings({ bookings, amenities }: UpcomingBookingsProps) {
  const now = useCurrentTime();
  const sheet = useDisclosure();
  const [chosenBooking, setChosenBooking] = useState<Booking>();
  const cancellation = useCancelBooking();
  // A cached list can hold bookings that have since ended.
  const currentBookings = bookings.filter((booking) => now.isBefore(booking.end));

  function requestCancellation(booking: Booking) {
    setChosenBooking(booking);
    sheet.open();
  }

  async function cancelBooking(booking: Booking) {
    await cancellation.mutateAsync(booking.id);
    showSuccess('Booking cancelled');
  }

  return (
    <>
      {currentBookings.length > 0 && (
        <CardList>
          {currentBookings.map((booking) => (
            <UpcomingBooking
              key={booking.id}
              booking={booking}
              isPastDeadline={now.isAfter(booking.cancellationDeadline)}
              showsCommunity={getCommunityNames(amenities).length > 1}
              onCancel={() => requestCancellation(booking)}
            />
          ))}
        </CardList>
      )}
      {chosenBooking && (
        <ConfirmSheet
          {...sheet.sheetProps}
          title="Cancel this booking?"
          message={`${chosenBooking.amenityName}, ${formatPeriod(chosenBooking)}. Your place will be open to your neighbours.`}
          confirmLabel="Cancel booking"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => cancelBooking(chosenBooking)}
        />
      )}
    </>
  );
}

interface UpcomingBookingProps {
  booking: Booking;
  isPastDeadline: boolean;
  showsCommunity: boolean;
  onCancel: () => void;
}

function UpcomingBooking({ isPastDeadline, onCancel, ...rowProps }: UpcomingBookingProps) {
  const { booking } = rowProps;
  const isOnline = useIsOnline();

  if (booking.status === 'cancelled') {
    return (
      <View>
        <BookingRow
          {...rowProps}
          tone="neutral"
          trailing={<Pill {...BOOKING_STATUS_PILLS.cancelled} />}
        />
        <Note text={`Closed at this time: ${booking.closureReason}`} />
      </View>
    );
  }
  return (
    <View>
      <BookingRow
        {...rowProps}
        tone="success"
        trailing={
          <TextLink
            label="Cancel"
            accessibilityLabel={`Cancel ${booking.amenityName}, ${formatPeriod(booking)}`}
            isDisabled={isPastDeadline || !isOnline}
            onPress={onCancel}
          />
        }
      />
      {isPastDeadline && <Note text="Bookings can't be cancelled in the last 2 hours." />}
    </View>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="caption" color="warning" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { marginTop: -spacing.xs, paddingBottom: spacing.md } });
