import { Banner } from '@/components/ui/banner';
import { type ButtonProps, WriteButton } from '@/components/ui/button';
import type { FormSubmission } from '@/hooks/use-form-submit';

interface FormActionsProps extends Omit<ButtonProps, 'onPress'> {
  submission: FormSubmission;
}

/** The submit button, under any error that belongs to no field. */
export function FormActions({ submission, ...buttonProps }: FormActionsProps) {
  return (
    <>
      {submission.errorMessage && <Banner tone="danger" message={submission.errorMessage} />}
      <WriteButton
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
        {...buttonProps}
      />
    </>
  );
}
