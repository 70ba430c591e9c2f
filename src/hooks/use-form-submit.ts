import { useNavigation } from 'expo-router';
import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';

import { toApiError } from '@/api/api-error';
import { showError } from '@/utils/feedback';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  errorMessage: string | undefined;
  hasUnsavedChanges: boolean;
}

/**
 * Validates `form`, calls `onSubmit`, and maps its rejection onto the form.
 *
 * A conflict is flashed as well, and calls `onConflict`, because the refetch that follows it can
 * replace the form.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  { onConflict }: { onConflict?: () => void } = {},
): FormSubmission {
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });

  function showServerError(error: unknown) {
    // The user left the screen during the request.
    if (!navigation.isFocused()) return showError(error);
    const { fieldErrors, message, isConflict } = toApiError(error);
    const fieldNames = Object.keys(fieldErrors).filter((name) => name in form.getValues());
    fieldNames.forEach((name, index) =>
      form.setError(
        name as Path<Values>,
        { message: fieldErrors[name] },
        { shouldFocus: index === 0 },
      ),
    );
    if (fieldNames.length > 0) return;
    form.setError('root', { message: isConflict ? undefined : message });
    if (isConflict) {
      showError(error);
      onConflict?.();
    }
  }

  function submit() {
    if (isSubmitting) return;
    void form.handleSubmit((values) => onSubmit(values).catch(showServerError))();
  }

  return {
    submit,
    isSubmitting,
    errorMessage: errors.root?.message,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
