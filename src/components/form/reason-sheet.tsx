import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import type { SheetControls } from '@/components/ui/sheet';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { buildTextSchema } from '@/utils/validation';

const MAX_REASON_LENGTH = 500;

const schema = object({
  reason: buildTextSchema({ max: MAX_REASON_LENGTH, requiredMessage: 'Give a reason.' }),
});

interface ReasonSheetProps extends SheetControls {
  title: string;
  /** Names the consequence and who reads the reason. */
  message: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks for the reason of a rejection or cancellation. */
export function ReasonSheet({ message, onSubmit, ...sheetProps }: ReasonSheetProps) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { reason: '' } });
  const submission = useFormSubmit(
    form,
    async ({ reason }) => {
      await onSubmit(reason);
      sheetProps.onClose();
      form.reset();
    },
    { onConflict: sheetProps.onClose },
  );

  return (
    <FormSheet {...sheetProps} subtitle={message} submission={submission} isDestructive>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        characterLimit={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
