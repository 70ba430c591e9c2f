import type { ReactNode } from 'react';

import { FormActions } from '@/components/form/form-actions';
import { Sheet, type SheetControls } from '@/components/ui/sheet';
import type { FormSubmission } from '@/hooks/use-form-submit';

interface FormSheetProps extends SheetControls {
  title: string;
  subtitle?: string;
  submission: FormSubmission;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A short form in a sheet. Keep the form's state outside it, so that closing loses no input. */
export function FormSheet({ submission, submitLabel, isDestructive, ...props }: FormSheetProps) {
  return (
    <Sheet
      {...props}
      isLocked={submission.isSubmitting}
      footer={
        <FormActions
          submission={submission}
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
        />
      }
    />
  );
}
