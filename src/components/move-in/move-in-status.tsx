import { router } from 'expo-router';

import type { MoveInPlan, MoveRequest } from '@/api/generated';
import { LeaseTerms } from '@/components/applications/lease-terms';
import { DocumentSlots } from '@/components/documents/document-slots';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { DepositReminder } from '@/components/move-in/deposit-reminder';
import { KeyDateCard } from '@/components/move-in/key-date-card';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';

interface MoveInStatusProps {
  plan: MoveInPlan;
  /** A submitted or scheduled request. */
  moveIn: MoveRequest;
  query: ScreenQuery;
}

export function MoveInStatus({ plan, moveIn, query }: MoveInStatusProps) {
  const { lease } = plan;

  function openEnquiry() {
    router.push({
      pathname: '/enquiries/new',
      params: { subject: 'Change my move-in date', leaseId: lease.id },
    });
  }

  return (
    <Screen
      title="Your move-in"
      query={query}
      footer={<Button label="Ask to change the date" variant="secondary" onPress={openEnquiry} />}
    >
      <ScrollContent query={query}>
        <DepositReminder plan={plan} />
        <KeyDateCard moveIn={moveIn} />
        <Text variant="small" color="textSecondary">
          {moveIn.status === 'scheduled'
            ? 'The community team will hand you the keys on the day.'
            : "We'll let you know as soon as the community team confirms the day."}
        </Text>
        <UnitSummaryCard unit={lease.unit} />
        <Section title="Your contract">
          <LeaseTerms lease={lease} />
          <DocumentSlots types={['contract']} leaseId={lease.id} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
