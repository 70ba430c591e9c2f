import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import type { Community } from '@/api/generated';
import { type AmenityFormValues, amenitySchema } from '@/components/amenities/amenity-form-values';
import { formatGap, formatShortDuration } from '@/components/amenities/schedule-format';
import { SlotPreview } from '@/components/amenities/slot-preview';
import { SelectField } from '@/components/form/choice-fields';
import { CustomField } from '@/components/form/custom-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { CoverInput } from '@/components/media/cover-input';
import { buildNamedOptions, type Option } from '@/components/ui/option';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useUpload } from '@/queries/use-media';

const SLOT_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 720];
const GAP_MINUTES = [0, 10, 15, 30, 45, 60, 90, 120, 240];

interface AmenityFormProps {
  title: string;
  submitLabel: string;
  footnote?: string;
  defaultValues: AmenityFormValues;
  /** Offered as a choice when there are several. */
  communities?: Community[];
  onSubmit: (values: AmenityFormValues) => Promise<void>;
}

export function AmenityForm({
  defaultValues,
  communities = [],
  onSubmit,
  ...screenProps
}: AmenityFormProps) {
  const form = useForm({ resolver: yupResolver(amenitySchema), defaultValues });
  const { control } = form;
  const submission = useFormSubmit(form, onSubmit);
  const upload = useUpload('amenity');
  const [openTime, closeTime, slotMinutes, gapMinutes] = useWatch({
    control,
    name: ['openTime', 'closeTime', 'slotMinutes', 'gapMinutes'],
  });

  return (
    <FormScreen {...screenProps} submission={submission} isSubmitDisabled={upload.isPending}>
      <CustomField control={control} name="photoKey">
        {(field) => <CoverInput noun="photo" upload={upload} {...field} />}
      </CustomField>
      {communities.length > 1 && (
        <SelectField
          control={control}
          name="communityId"
          label="Community"
          options={buildNamedOptions(communities)}
        />
      )}
      <TextField control={control} name="name" label="Name" enterKeyHint="done" />
      <FieldRow>
        <DateField control={control} name="openTime" label="Opens" mode="time" isFlexible />
        <DateField
          control={control}
          name="closeTime"
          label="Closes"
          mode="time"
          hint={closeTime <= openTime ? 'The next day' : undefined}
          isFlexible
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="slotMinutes"
          label="Slot length"
          options={buildOptions(SLOT_MINUTES, defaultValues.slotMinutes, formatShortDuration)}
          isFlexible
        />
        <SelectField
          control={control}
          name="gapMinutes"
          label="Gap between slots"
          options={buildOptions(GAP_MINUTES, defaultValues.gapMinutes, formatGap)}
          isFlexible
        />
      </FieldRow>
      <TextField
        control={control}
        name="capacity"
        label="Places per slot"
        hint="How many residents can book the same slot."
        inputMode="numeric"
        enterKeyHint="done"
      />
      <SlotPreview schedule={{ openTime, closeTime, slotMinutes, gapMinutes }} />
    </FormScreen>
  );
}

/** `savedMinutes` is included because the back office accepts values outside the presets. */
function buildOptions(
  presetMinutes: number[],
  savedMinutes: number,
  formatLabel: (minutes: number) => string,
): Option<number>[] {
  return [...new Set([...presetMinutes, savedMinutes])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: minutes, label: formatLabel(minutes) }));
}
