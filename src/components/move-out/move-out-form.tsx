import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { LeaseDetail, NewMoveOutRequest } from '@/api/generated';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { IbanField, ibanSchema, vacatingDateSchema } from '@/components/move-out/move-out-fields';
import { MoveOutSteps } from '@/components/move-out/move-out-steps';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { formatDate, getToday, toDubaiTime } from '@/utils/dates';

interface MoveOutFormProps {
  query: ScreenQuery;
  detail: LeaseDetail;
  onSubmit: (plan: NewMoveOutRequest) => Promise<unknown>;
}

export function MoveOutForm({ query, detail, onSubmit }: MoveOutFormProps) {
  const { lease, moveOut, earliestMoveOutDate } = detail;
  const form = useForm({
    resolver: yupResolver(buildSchema(earliestMoveOutDate)),
    defaultValues: { vacatingDate: '', iban: '' },
  });
  const submission = useFormSubmit(form, onSubmit);

  return (
    <FormScreen
      title="Plan a move-out"
      query={query}
      submission={submission}
      submitLabel="Give notice"
    >
      {moveOut?.status === 'rejected' && (
        <Banner tone="warning" title="About your last notice:" message={moveOut.rejectReason} />
      )}
      <UnitSummaryCard unit={lease.unit} subtitle={`Lease ends ${formatDate(lease.endDate)}`} />
      <DateField
        control={form.control}
        name="vacatingDate"
        label="Vacating date"
        hint={`With 30 days' notice, ${formatDate(earliestMoveOutDate)} or later.`}
        minimumDate={getToday()}
        maximumDate={lease.endDate}
        initialValue={earliestMoveOutDate}
      />
      <IbanField
        control={form.control}
        hint="A UAE account, for your deposit and any unused rent."
      />
      <Section title="What happens next">
        <MoveOutSteps />
      </Section>
    </FormScreen>
  );
}

function buildSchema(earliestDate: string) {
  return object({
    vacatingDate: vacatingDateSchema.test(
      'notice',
      `We need 30 days' notice. Choose ${formatDate(earliestDate)} or later.`,
      (date) => date === '' || toDubaiTime(date).isSameOrAfter(toDubaiTime(earliestDate)),
    ),
    iban: ibanSchema,
  });
}
