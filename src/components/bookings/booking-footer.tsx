import type { Amenity, SlotAvailability } from '@/api/generated';
import { WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCreateBooking } from '@/queries/use-bookings';
import { formatDay, formatTime, formatTimeRange } from '@/utils/dates';
import { showError, showSuccess } from '@/utils/feedback';

interface BookingFooterProps {
  amenity: Amenity;
  date: string | undefined;
  slot: SlotAvailability | undefined;
  /** Whether `slot` is past its cancellation deadline. */
  isLate: boolean;
  isDisabled: boolean;
}

export function BookingFooter({ amenity, date, slot, isLate, isDisabled }: BookingFooterProps) {
  const creation = useCreateBooking(amenity.id);
  const lateWarning = useDisclosure();
  const closeScreen = useCloseScreen();

  async function bookSlot() {
    if (!slot) return;
    const { start } = await creation.mutateAsync(slot.start);
    showSuccess(`Booked for ${formatDay(start)} at ${formatTime(start)}`);
    closeScreen();
  }

  return (
    <Row gap="md">
      <Column isFlexible>
        <Text weight="semibold">{date ? formatDay(date) : 'No day to book'}</Text>
        {date && (
          <Text variant="small" color="textSecondary">
            {slot ? formatTimeRange(slot.start, slot.end) : 'Choose a time'}
          </Text>
        )}
      </Column>
      <WriteButton
        label="Confirm booking"
        isDisabled={isDisabled || !slot}
        isLoading={creation.isPending}
        onPress={isLate ? lateWarning.open : () => bookSlot().catch(showError)}
      />
      <ConfirmSheet
        {...lateWarning.sheetProps}
        title="This booking can't be cancelled"
        message="It starts within 2 hours. Book it only if you're sure you'll come."
        confirmLabel="Book anyway"
        onConfirm={bookSlot}
      />
    </Row>
  );
}
