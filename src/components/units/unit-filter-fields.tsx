import { type Control, useController } from 'react-hook-form';

import { SelectField } from '@/components/form/choice-fields';
import { CustomField } from '@/components/form/custom-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field';
import { TextField } from '@/components/form/text-field';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import type { UnitFilters } from '@/components/units/unit-filters';
import { useCommunities } from '@/queries/use-communities';
import { getToday } from '@/utils/dates';

const MAX_RENT_LENGTH = 16;
const BEDROOM_OPTIONS = [
  { value: 0, label: 'Studio' },
  { value: 1, label: '1' },
  { value: 2, label: '2' },
  { value: 3, label: '3' },
  { value: 4, label: '4+' },
];

interface FilterFieldProps {
  control: Control<UnitFilters>;
}

/** Pressing the selected chip clears it. */
export function BedroomsField({ control }: FilterFieldProps) {
  return (
    <CustomField control={control} name="bedrooms" label="Bedrooms">
      {({ value, onChange }) => (
        <Row role="radiogroup" aria-label="Bedrooms" isWrapping>
          {BEDROOM_OPTIONS.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value === value ? null : option.value)}
            />
          ))}
        </Row>
      )}
    </CustomField>
  );
}

export function RentFields({ control }: FilterFieldProps) {
  const inputProps = {
    control,
    placeholder: 'AED a year',
    inputMode: 'numeric',
    enterKeyHint: 'done',
    autoComplete: 'off',
    maxLength: MAX_RENT_LENGTH,
    isFlexible: true,
  } as const;
  return (
    <FieldRow>
      <TextField {...inputProps} name="minRent" label="Minimum rent" />
      <TextField {...inputProps} name="maxRent" label="Maximum rent" />
    </FieldRow>
  );
}

export function useCommunityOptions() {
  const communities = useCommunities().data ?? [];
  return [
    { value: '', label: 'All communities' },
    ...communities.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function CommunityField({ control }: FilterFieldProps) {
  const options = useCommunityOptions();
  return <SelectField control={control} name="communityId" label="Community" options={options} />;
}

export function MoveInDateField({ control }: FilterFieldProps) {
  const { field } = useController({ control, name: 'moveInDate' });
  return (
    <Column gap="md">
      <DateField
        control={control}
        name="moveInDate"
        label="Move in by"
        placeholder="Any date"
        minimumDate={getToday()}
      />
      {field.value !== '' && <TextLink label="Clear date" onPress={() => field.onChange('')} />}
    </Column>
  );
}
