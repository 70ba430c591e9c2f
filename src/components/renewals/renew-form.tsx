import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import type { LeaseDetail, OfferAcceptanceRequest, RenewalOptions } from '@/api/generated';
import { ChipField } from '@/components/form/choice-fields';
import { FormActions } from '@/components/form/form-actions';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { formatDaysLeft, formatHome, formatTerm } from '@/components/leases/lease-labels';
import { LeaseSchedule } from '@/components/leases/lease-schedule';
import { describeExpiredDocuments } from '@/components/renewals/expired-documents';
import { RentCard } from '@/components/renewals/rent-card';
import { describeRentChange } from '@/components/renewals/rent-change';
import { Banner } from '@/components/ui/banner';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useRenewalOptions } from '@/queries/use-renewals';
import { countDaysUntil } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

interface RenewFormProps {
  title: string;
  detail: LeaseDetail;
  onAccept: (acceptance: OfferAcceptanceRequest) => Promise<unknown>;
}

export function RenewForm(props: RenewFormProps) {
  const query = useRenewalOptions(props.detail.lease.id);
  return (
    <QueryScreen title={props.title} query={query} subject="your offer">
      {(options) => <LoadedRenewForm {...props} query={query} options={options} />}
    </QueryScreen>
  );
}

function LoadedRenewForm({
  title,
  detail,
  onAccept,
  query,
  options: { annualRent, plans, expiredDocumentTypes },
}: RenewFormProps & { query: ScreenQuery; options: RenewalOptions }) {
  const { lease, nextTerm } = detail;
  const form = useForm({
    defaultValues: { instalments: Math.min(lease.instalments, plans.length) },
  });
  const submission = useFormSubmit(form, ({ instalments }) =>
    onAccept({ instalments, expectedAnnualRent: annualRent }),
  );
  const instalments = useWatch({ control: form.control, name: 'instalments' });
  const plan = plans.find((candidate) => candidate.instalments === instalments);
  const isBlocked = expiredDocumentTypes.length > 0;

  const footer = (
    <>
      <Text variant="small" color="textSecondary" isCentered>
        {isBlocked ? 'Update your documents first' : describeAcceptance(detail)}
      </Text>
      <FormActions submission={submission} label="Accept offer" isDisabled={isBlocked} />
    </>
  );

  return (
    <Screen title={title} query={query} footer={footer}>
      <ScrollContent query={query}>
        {isBlocked && (
          <Banner
            tone="danger"
            title={`Your ${describeExpiredDocuments(expiredDocumentTypes)}.`}
            message="Update your documents to renew."
            action={{ label: 'Documents', onPress: () => router.push('/documents') }}
          />
        )}
        <RentCard
          title="Next year's rent"
          pillLabel={formatDaysLeft(lease.endDate)}
          annualRent={annualRent}
          caption={describeRentChange(lease.annualRent, annualRent)}
        />
        <CardList>
          <DetailRow label="Home" value={formatHome(lease.unit)} />
          <DetailRow label="New term" value={formatTerm(nextTerm)} />
          <DetailRow label="Deposit carried over" value={formatAmount(lease.depositAmount)} />
        </CardList>
        <ChipField
          control={form.control}
          name="instalments"
          label="How many instalments?"
          options={plans.map(({ instalments: count }) => ({ value: count, label: String(count) }))}
        />
        {plan && <LeaseSchedule schedule={plan.schedule} />}
      </ScrollContent>
    </Screen>
  );
}

/** A backdated renewal starts at once, unless staff have rejected an earlier one. */
function describeAcceptance({ nextTerm, renewal }: LeaseDetail): string {
  return countDaysUntil(nextTerm.startDate) > 0 || renewal?.status === 'rejected'
    ? 'You can withdraw until we approve it'
    : 'Your new lease starts as soon as you accept';
}
