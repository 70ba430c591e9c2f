import type { Control } from 'react-hook-form';
import { string } from 'yup';

import type { NewMoveOutRequest } from '@/api/generated';
import { TextField } from '@/components/form/text-field';
import { findIbanProblem } from '@/components/move-out/iban';

const MAX_IBAN_TEXT_LENGTH = 60;

export const vacatingDateSchema = string().required('Choose the vacating date.');

export const ibanSchema = string()
  .defined()
  .test((text, { createError }) => {
    const message = findIbanProblem(text);
    return message ? createError({ message }) : true;
  });

export function IbanField({
  control,
  hint,
}: {
  control: Control<NewMoveOutRequest>;
  hint: string;
}) {
  return (
    <TextField
      control={control}
      name="iban"
      label="Refund IBAN"
      hint={hint}
      placeholder="AE00 0000 0000 0000 0000 000"
      maxLength={MAX_IBAN_TEXT_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
