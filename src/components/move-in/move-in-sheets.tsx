import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import type { StaffMoveIn } from '@/api/generated';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { getDefaultKeyDate } from '@/components/move-in/key-date';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetControls } from '@/components/ui/sheet';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useHandOverKeys, useRejectMoveIn, useScheduleMoveIn } from '@/queries/use-move-ins';
import { countDaysUntil, formatDate, formatDay } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';

const scheduleSchema = object({ scheduledDate: string().required('Choose a date.') });

interface MoveInSheetProps extends SheetControls {
  review: StaffMoveIn;
}

export function ScheduleMoveInSheet({ review, ...sheetProps }: MoveInSheetProps) {
  const { moveRequest, keyCollectionWindow } = review;
  const schedule = useScheduleMoveIn(moveRequest.id);
  const form = useForm({
    resolver: yupResolver(scheduleSchema),
    defaultValues: {
      scheduledDate: getDefaultKeyDate(moveRequest.requestedDate, keyCollectionWindow),
    },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      await schedule.mutateAsync(values);
      sheetProps.onClose();
      showSuccess('Move-in approved');
    },
    { onConflict: sheetProps.onClose },
  );

  return (
    <FormSheet
      {...sheetProps}
      title="Approve this move-in"
      subtitle={`The tenant asked for ${formatDay(moveRequest.requestedDate)}. We'll tell them the date you confirm.`}
      submission={submission}
      submitLabel="Confirm date"
    >
      <DateField
        control={form.control}
        name="scheduledDate"
        label="Key collection"
        minimumDate={keyCollectionWindow.earliestDate}
        maximumDate={keyCollectionWindow.latestDate}
      />
    </FormSheet>
  );
}

export function RejectMoveInSheet({ review, ...sheetProps }: MoveInSheetProps) {
  const rejection = useRejectMoveIn(review.moveRequest.id);
  return (
    <ReasonSheet
      {...sheetProps}
      title="Reject this move-in?"
      message="The lease stays approved. The tenant will see your reason and can ask again."
      submitLabel="Reject move-in"
      onSubmit={async (reason) => {
        await rejection.mutateAsync(reason);
        showSuccess('Move-in rejected');
      }}
    />
  );
}

export function HandOverSheet({ review, ...sheetProps }: MoveInSheetProps) {
  const { lease, moveRequest } = review;
  const handOver = useHandOverKeys(moveRequest.id);
  const isEarly = countDaysUntil(lease.startDate) > 0;
  const consequence = `The lease for ${lease.unit.code} becomes active now. This can't be undone.`;
  return (
    <ConfirmSheet
      {...sheetProps}
      title={isEarly ? 'Hand over the keys early?' : 'Hand over the keys?'}
      message={
        isEarly
          ? `The term doesn't start until ${formatDate(lease.startDate)}. ${consequence}`
          : consequence
      }
      confirmLabel={isEarly ? 'Hand over early' : 'Confirm handover'}
      onConfirm={async () => {
        await handOver.mutateAsync({ isEarlyConfirmed: isEarly });
        showSuccess('Keys handed over');
      }}
    />
  );
}
