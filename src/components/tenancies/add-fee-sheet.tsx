import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import type { SheetControls } from '@/components/ui/sheet';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useAddFee } from '@/queries/use-tenancies';
import { addDays, getToday } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';
import { buildAmountSchema, buildTextSchema, toFils } from '@/utils/validation';

const DEFAULT_DAYS_TO_PAY = 14;

const schema = object({
  description: buildTextSchema({ max: 100, requiredMessage: 'Say what the fee is for.' }),
  amount: buildAmountSchema(),
  dueDate: string().required('Choose a due date.'),
});

export function AddFeeSheet({ leaseId, ...sheetProps }: SheetControls & { leaseId: string }) {
  const { mutateAsync: addFee } = useAddFee(leaseId);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      description: '',
      amount: '',
      dueDate: addDays(getToday(), DEFAULT_DAYS_TO_PAY),
    },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      await addFee({ ...values, amount: toFils(values.amount) });
      showSuccess('Fee added');
      sheetProps.onClose();
      form.reset();
    },
    { onConflict: sheetProps.onClose },
  );

  return (
    <FormSheet
      {...sheetProps}
      title="Add a fee"
      subtitle="We'll tell the tenant, who can pay it in the app."
      submission={submission}
      submitLabel="Add fee"
    >
      <TextField
        control={form.control}
        name="description"
        label="What is it for?"
        placeholder="Replacement key"
        autoCapitalize="sentences"
        onNext={() => form.setFocus('amount')}
      />
      <TextField
        control={form.control}
        name="amount"
        label="Amount (AED)"
        inputMode="decimal"
        autoComplete="off"
        enterKeyHint="done"
      />
      <DateField control={form.control} name="dueDate" label="Due" minimumDate={getToday()} />
    </FormSheet>
  );
}
