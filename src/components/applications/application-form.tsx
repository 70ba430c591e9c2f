import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { number, object, string } from 'yup';

import type { NewApplicationRequest, UnitDetail } from '@/api/generated';
import { ApplicantDocuments } from '@/components/applications/applicant-documents';
import { SchedulePreview } from '@/components/applications/schedule-preview';
import { ChipField } from '@/components/form/choice-fields';
import { CustomField } from '@/components/form/custom-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field';
import { FormScreen } from '@/components/form/form-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { buildInstalmentOptions } from '@/components/units/unit-labels';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { formatPrice } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

const MAX_OCCUPANTS = 12;
// More segments than this would be narrower than a touch target on a small phone.
const MAX_SEGMENT_COUNT = 6;

// The controls keep each value within its range, and the server checks the ranges again.
const schema = object({
  startDate: string().required('Choose when your lease starts.'),
  occupants: number().required(),
  instalments: number().required(),
});

interface ApplicationFormProps {
  detail: UnitDetail;
  initialInstalments: number;
  onSubmit: (body: NewApplicationRequest) => Promise<unknown>;
}

export function ApplicationForm({ detail, initialInstalments, onSubmit }: ApplicationFormProps) {
  const { unit, startWindow } = detail;
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      startDate: startWindow.earliestDate,
      occupants: 1,
      instalments: initialInstalments,
    },
  });
  const { control } = form;
  const submission = useFormSubmit(form, (values) => onSubmit({ ...values, unitId: unit.id }));
  const [startDate, instalments] = useWatch({ control, name: ['startDate', 'instalments'] });
  const instalmentOptions = buildInstalmentOptions(unit);

  return (
    <FormScreen
      title={`Apply for ${unit.code}`}
      submission={submission}
      submitLabel="Submit application"
    >
      <UnitSummaryCard
        unit={unit}
        title={`${formatPrice(unit.annualRent)} / year`}
        subtitle={joinParts('12 months', unit.communityName)}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label="Lease starts"
          minimumDate={startWindow.earliestDate}
          maximumDate={startWindow.latestDate}
          isFlexible
        />
        <View style={styles.occupants}>
          <CustomField control={control} name="occupants" label="Occupants">
            {(field) => <Stepper label="occupants" min={1} max={MAX_OCCUPANTS} {...field} />}
          </CustomField>
        </View>
      </FieldRow>
      {instalmentOptions.length > MAX_SEGMENT_COUNT ? (
        <ChipField
          control={control}
          name="instalments"
          label="Instalments"
          options={instalmentOptions}
        />
      ) : (
        <CustomField control={control} name="instalments" label="Instalments">
          {(field) => <SegmentedControl options={instalmentOptions} {...field} />}
        </CustomField>
      )}
      <SchedulePreview unitId={unit.id} terms={{ startDate, instalments }} />
      <ApplicantDocuments />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ occupants: { minWidth: 112 } });
