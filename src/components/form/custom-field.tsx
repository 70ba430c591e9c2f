import type { ReactNode } from 'react';
import { type FieldValues, type Path, type PathValue, useController } from 'react-hook-form';

import { type BoundFieldProps, Field } from '@/components/form/field';

interface ControlState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
}

interface CustomFieldProps<Values extends FieldValues, Name extends Path<Values>> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  name: Name;
  label?: string;
  children: (state: ControlState<PathValue<Values, Name>>) => ReactNode;
}

/** Binds any control that is not a text input to the form, with a label and an error line. */
export function CustomField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  children,
  ...fieldProps
}: CustomFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field {...fieldProps} errorMessage={error?.message} focusRef={ref}>
      {children({ value, onChange, isInvalid: error !== undefined })}
    </Field>
  );
}
