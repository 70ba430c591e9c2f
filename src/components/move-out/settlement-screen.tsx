import type { Lease, Settlement } from '@/api/generated';
import { Screen } from '@/components/layout/screen';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { ScrollContent } from '@/components/layout/scroll-content';
import { formatHome } from '@/components/leases/lease-labels';
import { BalanceCard } from '@/components/move-out/balance-card';
import { buildEnquiryAction } from '@/components/move-out/enquiry-action';
import { describeBalance } from '@/components/move-out/settlement-labels';
import { SettlementStatement } from '@/components/move-out/settlement-statement';
import { PayButton } from '@/components/payments/pay-button';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Section } from '@/components/ui/section';
import { formatDate } from '@/utils/dates';

interface SettlementScreenProps {
  query: ScreenQuery;
  lease: Lease;
  settlement: Settlement;
  maskedIban: string;
}

export function SettlementScreen({ query, lease, settlement, maskedIban }: SettlementScreenProps) {
  const { fee, balance, vacatingDate } = settlement;
  const footer = fee?.status === 'due' && <PayButton charge={{ id: fee.id, amount: -balance }} />;

  return (
    <Screen title="Your settlement" query={query} footer={footer}>
      <ScrollContent query={query}>
        <BalanceCard settlement={settlement} caption={describeBalance(settlement)} />
        <CardList>
          <DetailRow label="Home" value={formatHome(lease.unit)} />
          <DetailRow label="Moved out" value={formatDate(vacatingDate)} />
          {balance > 0 && <DetailRow label="Refund account" value={maskedIban} />}
        </CardList>
        <Section title="How we worked it out">
          <SettlementStatement settlement={settlement} />
        </Section>
        <Button {...buildEnquiryAction(lease)} variant="secondary" />
      </ScrollContent>
    </Screen>
  );
}
