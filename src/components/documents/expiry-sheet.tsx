import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import type { LocalFile } from '@/adapters/file-picker';
import { FilePreview } from '@/components/documents/file-preview';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { countDaysUntil, DATE_FORMAT, getNow, getToday } from '@/utils/dates';

const MAX_VALIDITY_YEARS = 20;

const schema = object({
  expiryDate: string()
    .required('Choose the expiry date shown on the document.')
    .test(
      'unexpired',
      "That date has passed. Upload a document that's still valid.",
      (date) => !date || countDaysUntil(date) >= 0,
    ),
});

interface ExpirySheetProps {
  noun: string;
  file: LocalFile;
  onSubmit: (expiryDate: string) => void;
  onClose: () => void;
}

/** Asks for the expiry date of a chosen file while it is mounted. */
export function ExpirySheet({ noun, file, onSubmit, onClose }: ExpirySheetProps) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { expiryDate: '' } });
  const submission = useFormSubmit(form, async ({ expiryDate }) => {
    onClose();
    onSubmit(expiryDate);
  });

  return (
    <FormSheet
      isOpen
      title={`When does your ${noun} expire?`}
      subtitle={file.name}
      submission={submission}
      submitLabel="Send for review"
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="expiryDate"
        label="Expiry date"
        minimumDate={getToday()}
        maximumDate={getNow().add(MAX_VALIDITY_YEARS, 'years').format(DATE_FORMAT)}
      />
      <FilePreview file={file} />
    </FormSheet>
  );
}
