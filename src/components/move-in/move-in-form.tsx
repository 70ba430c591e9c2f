import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { boolean, object, string } from 'yup';

import type { MoveInPlan, NewMoveInRequest } from '@/api/generated';
import { LeaseTerms } from '@/components/applications/lease-terms';
import { DocumentSlots } from '@/components/documents/document-slots';
import { CustomField } from '@/components/form/custom-field';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { getDefaultKeyDate } from '@/components/move-in/key-date';
import { Banner } from '@/components/ui/banner';
import { Checkbox } from '@/components/ui/checkbox';
import { Section } from '@/components/ui/section';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { formatDate } from '@/utils/dates';

const schema = object({
  requestedDate: string().required("Choose when you'd like your keys."),
  hasArrangedUtilities: buildConfirmationSchema("Confirm that you've arranged your utilities."),
  hasSignedContract: buildConfirmationSchema("Confirm that you've signed the contract."),
});

function buildConfirmationSchema(message: string) {
  return boolean().required().test('confirmed', message, Boolean);
}

interface MoveInFormProps {
  plan: MoveInPlan;
  onSubmit: (body: NewMoveInRequest) => Promise<unknown>;
}

export function MoveInForm({ plan, onSubmit }: MoveInFormProps) {
  const { lease, moveRequest, keyCollectionWindow } = plan;
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      requestedDate: getDefaultKeyDate(lease.startDate, keyCollectionWindow),
      hasArrangedUtilities: false,
      hasSignedContract: false,
    },
  });
  const { control } = form;
  const submission = useFormSubmit(form, (values) => onSubmit(values));

  return (
    <FormScreen title="Plan your move-in" submission={submission} submitLabel="Request move-in">
      {moveRequest?.status === 'rejected' && (
        <Banner tone="warning" title="Please plan again." message={moveRequest.rejectReason} />
      )}
      <UnitSummaryCard unit={lease.unit} />
      <DateField
        control={control}
        name="requestedDate"
        label="Collect your keys on"
        hint={`Your lease starts on ${formatDate(lease.startDate)}.`}
        minimumDate={keyCollectionWindow.earliestDate}
        maximumDate={keyCollectionWindow.latestDate}
      />
      <CustomField control={control} name="hasArrangedUtilities">
        {(field) => <Checkbox label="I've arranged my electricity and water" {...field} />}
      </CustomField>
      <Section title="Your contract">
        <LeaseTerms lease={lease} />
        <CustomField control={control} name="hasSignedContract">
          {(field) => <Checkbox label="I've signed the contract on these terms" {...field} />}
        </CustomField>
        <DocumentSlots types={['contract']} leaseId={lease.id} />
      </Section>
    </FormScreen>
  );
}
