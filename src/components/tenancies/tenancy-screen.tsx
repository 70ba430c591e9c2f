import type { Lease, Tenant } from '@/api/generated';
import { DocumentList } from '@/components/documents/document-list';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { LEASE_STATUS_PILLS } from '@/components/leases/lease-pills';
import { TenancyActions } from '@/components/tenancies/tenancy-actions';
import { TenancyCharges } from '@/components/tenancies/tenancy-charges';
import { Banner } from '@/components/ui/banner';
import { Divider } from '@/components/ui/card';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { PersonCard } from '@/components/ui/person-card';
import { Pill } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { UnitSummaryCard } from '@/components/units/unit-summary-card';
import { useRouteId } from '@/hooks/use-route-id';
import { useTenancy } from '@/queries/use-tenancies';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatAmount, formatPrice } from '@/utils/numbers';

const OPEN_STATUSES: Lease['status'][] = ['applied', 'approved', 'active', 'renewal_pending'];

export function TenancyScreen() {
  const query = useTenancy(useRouteId());
  return (
    <Screen title="Tenancy" query={query}>
      <QueryState query={query} subject="this tenancy">
        {(tenancy) => (
          <ScrollContent query={query}>
            <LeaseNotice lease={tenancy.lease} />
            <PersonCard person={tenancy.tenant} />
            <TermsCard lease={tenancy.lease} />
            <TenancyActions tenancy={tenancy} />
            <TenancyCharges lease={tenancy.lease} charges={tenancy.charges} />
            {OPEN_STATUSES.includes(tenancy.lease.status) && (
              <Section title="Documents">
                <DocumentList documents={tenancy.documents} />
              </Section>
            )}
            <EmergencyContact tenant={tenancy.tenant} />
            <DecisionHistory
              decisions={tenancy.history.map(({ decision, subjectTitle }) => ({
                ...decision,
                subjectTitle,
              }))}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function LeaseNotice({ lease }: { lease: Lease }) {
  if (lease.status === 'active' && countDaysUntil(lease.endDate) < 0) {
    return (
      <Banner
        tone="warning"
        title={`This lease ran out on ${formatDate(lease.endDate)}.`}
        message="It stays active until it's renewed or you record a move-out."
      />
    );
  }
  if (lease.cancelReason) return <Banner tone="neutral" message={lease.cancelReason} />;
  return null;
}

function TermsCard({ lease }: { lease: Lease }) {
  return (
    <UnitSummaryCard unit={lease.unit} trailing={<Pill {...LEASE_STATUS_PILLS[lease.status]} />}>
      <Divider />
      <Column gap="sm">
        <DetailRow
          isCompact
          label="Term"
          value={`${formatDate(lease.startDate)} – ${formatDate(lease.endDate)}`}
        />
        <DetailRow
          isCompact
          label="Rent"
          value={`${formatPrice(lease.annualRent)} in ${lease.instalments}`}
        />
        <DetailRow isCompact label="Deposit" value={formatAmount(lease.depositAmount)} />
        <DetailRow isCompact label="Occupants" value={String(lease.occupants)} />
      </Column>
    </UnitSummaryCard>
  );
}

function EmergencyContact({ tenant }: { tenant: Tenant }) {
  if (!tenant.emergencyContactMobile) return null;
  return (
    <Section title="Emergency contact">
      <PersonCard
        person={{ fullName: tenant.emergencyContactName, mobile: tenant.emergencyContactMobile }}
      />
    </Section>
  );
}
