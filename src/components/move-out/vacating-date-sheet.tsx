import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { MoveOutReview } from '@/api/generated';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { vacatingDateSchema } from '@/components/move-out/move-out-fields';
import type { SheetControls } from '@/components/ui/sheet';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSetVacatingDate } from '@/queries/use-move-outs';
import { formatDate } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';

const schema = object({ vacatingDate: vacatingDateSchema });

interface VacatingDateSheetProps extends SheetControls {
  title: string;
  review: MoveOutReview;
}

export function VacatingDateSheet({ review, ...sheetProps }: VacatingDateSheetProps) {
  const { moveOut, tenancy } = review;
  const setVacatingDate = useSetVacatingDate(moveOut);
  const form = useForm({
    resolver: yupResolver(schema),
    values: { vacatingDate: moveOut.vacatingDate },
  });
  const submission = useFormSubmit(
    form,
    async ({ vacatingDate }) => {
      await setVacatingDate.mutateAsync(vacatingDate);
      sheetProps.onClose();
      showSuccess(`Move-out booked for ${formatDate(vacatingDate)}`);
    },
    { onConflict: sheetProps.onClose },
  );

  return (
    <FormSheet
      {...sheetProps}
      subtitle="Rent is owed up to and including this day. The resident is told."
      submission={submission}
      submitLabel="Confirm date"
    >
      <DateField
        control={form.control}
        name="vacatingDate"
        label="Vacating date"
        minimumDate={tenancy.earliestVacatingDate}
        maximumDate={tenancy.latestVacatingDate}
      />
    </FormSheet>
  );
}
