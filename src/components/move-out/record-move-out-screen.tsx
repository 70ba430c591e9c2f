import { yupResolver } from '@hookform/resolvers/yup';
import { router, useNavigation } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { MoveOutOptions } from '@/api/generated';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { QueryScreen } from '@/components/layout/query-state';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { UnavailableScreen } from '@/components/layout/unavailable-screen';
import { formatTerm } from '@/components/leases/lease-labels';
import { IbanField, ibanSchema, vacatingDateSchema } from '@/components/move-out/move-out-fields';
import { PersonCard } from '@/components/ui/person-card';
import type { StateViewProps } from '@/components/ui/state-view';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useRouteId } from '@/hooks/use-route-id';
import { useMoveOutOptions, useRecordMoveOut } from '@/queries/use-move-outs';
import { getToday } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';

const TITLE = 'Record a move-out';
const schema = object({ vacatingDate: vacatingDateSchema, iban: ibanSchema });

export function RecordMoveOutScreen() {
  const query = useMoveOutOptions(useRouteId());
  return (
    <QueryScreen title={TITLE} query={query} subject="this lease">
      {(options) => {
        const blocker = findRecordBlocker(options);
        if (blocker) return <UnavailableScreen title={TITLE} query={query} state={blocker} />;
        return <RecordMoveOutForm query={query} options={options} />;
      }}
    </QueryScreen>
  );
}

function findRecordBlocker(options: MoveOutOptions): StateViewProps | null {
  const { lease, openMoveOutId, pendingRenewalId } = options;
  if (lease.status !== 'active') {
    return {
      icon: ScrollText,
      title: "This lease isn't active",
      message: 'A move-out needs an active lease.',
      action: { label: 'Go back', variant: 'secondary', onPress: goBack },
    };
  }
  if (openMoveOutId) {
    return {
      icon: DoorOpen,
      title: 'A move-out is in progress',
      message: 'Open it to schedule it, change its date or complete it.',
      action: {
        label: 'View the move-out',
        onPress: () => router.replace(`/staff/move-outs/${openMoveOutId}`),
      },
    };
  }
  if (pendingRenewalId) {
    return {
      icon: RefreshCw,
      title: 'This lease is being renewed',
      message: "A lease with a renewal can't have a move-out as well.",
      action: {
        label: 'View the renewal',
        onPress: () => router.replace(`/staff/renewals/${pendingRenewalId}`),
      },
    };
  }
  return null;
}

function RecordMoveOutForm({ query, options }: { query: ScreenQuery; options: MoveOutOptions }) {
  const { lease, resident, earliestVacatingDate, latestVacatingDate } = options;
  const navigation = useNavigation();
  const recording = useRecordMoveOut(lease.id);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { vacatingDate: '', iban: '' },
  });
  const submission = useFormSubmit(form, async (plan) => {
    const { moveOut } = await recording.mutateAsync(plan);
    showSuccess('Move-out recorded');
    // If the user left during the request, `replace` would remove another screen.
    if (navigation.isFocused()) router.replace(`/staff/move-outs/${moveOut.id}`);
  });

  return (
    <FormScreen
      title={TITLE}
      query={query}
      submission={submission}
      submitLabel="Record move-out"
      footnote="You add deductions and settle the account next"
    >
      <PersonCard person={resident} />
      <UnitSummaryCard unit={lease.unit} subtitle={formatTerm(lease)} />
      <DateField
        control={form.control}
        name="vacatingDate"
        label="Vacating date"
        hint="The last day of rent. No notice period applies."
        minimumDate={earliestVacatingDate}
        maximumDate={latestVacatingDate}
        initialValue={getToday()}
      />
      <IbanField control={form.control} hint="The resident's UAE account, for any refund." />
    </FormScreen>
  );
}
