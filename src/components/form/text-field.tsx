import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { type BoundFieldProps, Field } from '@/components/form/field';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { countCharacters } from '@/utils/text';

interface TextFieldProps<Values extends FieldValues>
  extends BoundFieldProps<Values>, TextInputProps {
  /** Shows a counter. Longer text is kept, and refused by the form's schema. */
  characterLimit?: number;
  /** Makes the return key "Next", which keeps the keyboard open. */
  onNext?: () => void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isFlexible,
  characterLimit,
  onNext,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={error?.message}
      counter={characterLimit ? `${countCharacters(value)} / ${characterLimit}` : undefined}
      isFlexible={isFlexible}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={error !== undefined}
        style={inputProps.multiline && styles.multiline}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 108, textAlignVertical: 'top' } });
