import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';

import type { OfferReview, RenewalOffer } from '@/api/generated';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { formatDaysLeft, formatTerm } from '@/components/leases/lease-labels';
import { calculateSuggestedRent, describeRentChange } from '@/components/renewals/rent-change';
import { ResidentStandingCard } from '@/components/renewals/resident-standing-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/stack';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSaveOffer } from '@/queries/use-renewals';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { showSuccess } from '@/utils/feedback';
import { formatAmount, formatNumber, formatPrice, parseAmount } from '@/utils/numbers';
import { buildAmountSchema, toFils } from '@/utils/validation';

const SUGGESTED_INCREASES = [0, 3, 5];
const schema = object({ annualRent: buildAmountSchema() });

interface StaffOfferFormProps {
  title: string;
  query: ScreenQuery;
  review: OfferReview;
}

export function StaffOfferForm({ title, query, review }: StaffOfferFormProps) {
  const { lease, offer, nextTerm, standing, listedAnnualRent, decisions } = review;
  const closeScreen = useCloseScreen();
  const saveOffer = useSaveOffer(review);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { annualRent: '' } });
  const submission = useFormSubmit(form, async ({ annualRent }) => {
    await saveOffer.mutateAsync(toFils(annualRent));
    showSuccess('Offer sent');
    closeScreen();
  });
  const typedRent = parseAmount(useWatch({ control: form.control, name: 'annualRent' }));
  const isPastEndDate = countDaysUntil(lease.endDate) < 0;

  return (
    <FormScreen
      title={title}
      query={query}
      submission={submission}
      submitLabel={offer ? 'Send new offer' : 'Send offer'}
      isSubmitDisabled={typedRent === offer?.annualRent}
      footnote="We'll notify and email the resident"
    >
      <ResidentStandingCard standing={standing} />
      <UnitSummaryCard
        unit={lease.unit}
        trailing={
          <Pill label={formatDaysLeft(lease.endDate)} tone={isPastEndDate ? 'danger' : 'accent'} />
        }
      >
        <Divider />
        <DetailRow label="This year's rent" value={formatAmount(lease.annualRent)} isCompact />
        <DetailRow label="Listed rent" value={formatAmount(listedAnnualRent)} isCompact />
        <DetailRow label="New term" value={formatTerm(nextTerm)} isCompact />
      </UnitSummaryCard>
      {offer && <OfferStatusBanner offer={offer} />}
      <TextField
        control={form.control}
        name="annualRent"
        label="Next year's rent (AED)"
        hint={typedRent ? describeRentChange(lease.annualRent, typedRent) : 'For the whole year.'}
        inputMode="decimal"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Row role="radiogroup" aria-label="Suggested rents" isWrapping>
        {SUGGESTED_INCREASES.map((percentage) => {
          const rent = calculateSuggestedRent(lease.annualRent, percentage);
          return (
            <Chip
              key={percentage}
              label={percentage === 0 ? 'Same rent' : `+${percentage}%`}
              isSelected={typedRent === rent}
              onPress={() =>
                form.setValue('annualRent', formatNumber(rent / 100), { shouldValidate: true })
              }
            />
          );
        })}
      </Row>
      {isPastEndDate && (
        <Button
          label="Record a move-out instead"
          icon={DoorOpen}
          variant="secondary"
          onPress={() => router.replace(`/staff/tenancies/${lease.id}/move-out`)}
        />
      )}
      <DecisionHistory decisions={decisions} />
    </FormScreen>
  );
}

function OfferStatusBanner({ offer }: { offer: RenewalOffer }) {
  const rent = formatPrice(offer.annualRent);
  if (offer.declinedAt) {
    const message = `The resident declined ${rent} on ${formatDate(offer.declinedAt)}.`;
    return <Banner tone="warning" message={message} />;
  }
  return <Banner message={`An offer of ${rent} is waiting for an answer.`} />;
}
