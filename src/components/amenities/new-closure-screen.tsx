import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import type { Amenity } from '@/api/generated';
import { AMENITY_NOT_FOUND } from '@/components/amenities/amenity-layout';
import { AmenityPhoto } from '@/components/amenities/amenity-photo';
import { formatOpeningHours } from '@/components/amenities/schedule-format';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { QueryScreen } from '@/components/layout/query-state';
import { CardList } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { radius, sizes } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useRouteId } from '@/hooks/use-route-id';
import {
  useClosureImpactCheck,
  useCreateClosure,
  useStaffAmenity,
} from '@/queries/use-staff-amenities';
import { addDays, getToday, isPast, toDubaiTime } from '@/utils/dates';
import { showError, showSuccess } from '@/utils/feedback';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';
import { buildTextSchema } from '@/utils/validation';

const TITLE = 'Add a closure';
const MAX_REASON_LENGTH = 120;

const schema = object({
  start: string().required('Choose when the closure starts.'),
  end: string()
    .required('Choose when it ends.')
    .test('future', 'That time has passed. Choose a later one.', (end) => !end || !isPast(end))
    .test(
      'order',
      'The closure must end after it starts.',
      (end, { parent }) => !end || !parent.start || toDubaiTime(end).isAfter(parent.start),
    ),
  reason: buildTextSchema({ max: MAX_REASON_LENGTH, requiredMessage: 'Tell residents why.' }),
});

export function NewClosureScreen() {
  const query = useStaffAmenity(useRouteId());
  return (
    <QueryScreen title={TITLE} query={query} subject="this amenity" notFound={AMENITY_NOT_FOUND}>
      {(amenity) => <ClosureForm amenity={amenity} />}
    </QueryScreen>
  );
}

function ClosureForm({ amenity }: { amenity: Amenity }) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { start: '', end: '', reason: '' },
  });
  const { control } = form;
  const start = useWatch({ control, name: 'start' });
  const impactCheck = useClosureImpactCheck(amenity.id);
  const creation = useCreateClosure(amenity.id);
  const confirmation = useDisclosure();
  const closeScreen = useCloseScreen();
  const submission = useFormSubmit(form, async (closure) => {
    await creation.mutateAsync(closure);
    showSuccess('Closure added');
    closeScreen();
  });

  /** Submits at once, unless the closure would cancel bookings. An invalid form shows its errors. */
  function reviewClosure() {
    const closure = form.getValues();
    if (!schema.isValidSync(closure)) return submission.submit();
    impactCheck.mutate(
      { start: closure.start, end: closure.end },
      {
        onSuccess: ({ bookingCount }) =>
          bookingCount > 0 ? confirmation.open() : submission.submit(),
        onError: showError,
      },
    );
  }

  const affectedBookings = formatCount(impactCheck.data?.bookingCount ?? 0, 'booking');
  return (
    <FormScreen
      title={TITLE}
      submission={{
        ...submission,
        submit: reviewClosure,
        isSubmitting: submission.isSubmitting || impactCheck.isPending,
      }}
      submitLabel="Add closure"
      footnote="We'll ask before any booking is cancelled"
    >
      <CardList>
        <ListRow
          leading={<AmenityPhoto amenity={amenity} style={styles.photo} />}
          title={amenity.name}
          subtitle={joinParts(amenity.communityName, formatOpeningHours(amenity))}
        />
      </CardList>
      <DateField
        control={control}
        name="start"
        label="From"
        mode="datetime"
        placeholder="Choose a day and time"
        minimumDate={getToday()}
        initialValue={addDays(getToday(), 1)}
      />
      <DateField
        control={control}
        name="end"
        label="Until"
        mode="datetime"
        placeholder="Choose a day and time"
        minimumDate={getToday()}
        initialValue={toDubaiTime(start || getToday())
          .add(1, 'day')
          .format()}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="Residents see this."
        placeholder="e.g. Deep clean"
        enterKeyHint="done"
        characterLimit={MAX_REASON_LENGTH}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        title={`Cancel ${affectedBookings}?`}
        message="Everyone booked during this closure loses their slot, and is sent your reason. This can't be undone."
        confirmLabel={`Close and cancel ${affectedBookings}`}
        isDestructive
        onConfirm={submission.submit}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.control, height: sizes.control, borderRadius: radius.control },
});
