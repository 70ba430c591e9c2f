import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldValues, Path, PathValue } from 'react-hook-form';

import { CustomField } from '@/components/form/custom-field';
import type { BoundFieldProps } from '@/components/form/field';
import { PickerButton } from '@/components/form/picker-button';
import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';

interface ChoiceFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  options: readonly Option<PathValue<Values, Path<Values>>>[];
}

/** One choice from a list in a sheet. */
export function SelectField<Values extends FieldValues>({
  options,
  placeholder = 'Choose',
  ...fieldProps
}: ChoiceFieldProps<Values> & { placeholder?: string }) {
  const sheet = useDisclosure();
  return (
    <CustomField {...fieldProps}>
      {({ value, onChange, isInvalid }) => (
        <>
          <PickerButton
            label={fieldProps.label}
            valueLabel={options.find((option) => option.value === value)?.label}
            placeholder={placeholder}
            icon={ChevronDown}
            isInvalid={isInvalid}
            onPress={sheet.open}
          />
          <OptionSheet
            {...sheet.sheetProps}
            title={fieldProps.label}
            options={options}
            value={value}
            onChange={onChange}
          />
        </>
      )}
    </CustomField>
  );
}

/** One choice from a few chips. */
export function ChipField<Values extends FieldValues>({
  options,
  ...fieldProps
}: ChoiceFieldProps<Values>) {
  return (
    <CustomField {...fieldProps}>
      {({ value, onChange }) => (
        <Row role="radiogroup" aria-label={fieldProps.label} isWrapping>
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </CustomField>
  );
}
