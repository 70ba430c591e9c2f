import { router, useLocalSearchParams } from 'expo-router';

import type { UnitDetail } from '@/api/generated';
import { ApplicationForm } from '@/components/applications/application-form';
import { LeaseTerms } from '@/components/applications/lease-terms';
import { QueryScreen } from '@/components/layout/query-state';
import { SuccessScreen } from '@/components/layout/success-screen';
import { UnavailableScreen } from '@/components/layout/unavailable-screen';
import { findApplicationBlocker } from '@/components/units/application-blocker';
import { buildInstalmentOptions, UNIT_NOT_FOUND } from '@/components/units/unit-labels';
import { useSubmitApplication } from '@/queries/use-applications';
import { useUnit } from '@/queries/use-units';

export function ApplicationScreen() {
  const params = useLocalSearchParams<{ id: string; instalments?: string }>();
  const query = useUnit(params.id);
  const submission = useSubmitApplication();

  function renderApplication(detail: UnitDetail) {
    const { unit } = detail;
    // The user's own reservation can arrive in a live update before the response does.
    const blocker = submission.isPending ? null : findApplicationBlocker(detail);
    if (blocker) {
      return <UnavailableScreen title={`Apply for ${unit.code}`} query={query} state={blocker} />;
    }
    const chosenOption = buildInstalmentOptions(unit).find(
      ({ value }) => value === Number(params.instalments),
    );
    return (
      <ApplicationForm
        detail={detail}
        initialInstalments={chosenOption?.value ?? unit.maxInstalments}
        onSubmit={submission.mutateAsync}
      />
    );
  }

  if (submission.isSuccess) {
    return (
      <SuccessScreen
        screenTitle="Application"
        title="Application sent"
        message={`${submission.data.unit.code} is reserved for you while we review it. There's nothing to pay until you're approved.`}
        onDone={() => router.dismissTo('/')}
      >
        <LeaseTerms lease={submission.data} />
      </SuccessScreen>
    );
  }
  return (
    <QueryScreen title="Application" query={query} subject="this home" notFound={UNIT_NOT_FOUND}>
      {renderApplication}
    </QueryScreen>
  );
}
