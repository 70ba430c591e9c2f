import type { Lease, Tenant } from '@/api/generated';
import { DocumentList } from '@/components/documents/document-list';
import { InlineQueryFallback } from '@/components/layout/inline-query-state';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { formatRent, formatTerm } from '@/components/leases/lease-labels';
import { LeaseSummaryCard } from '@/components/leases/lease-summary-card';
import { TenancyActions } from '@/components/tenancies/tenancy-actions';
import { TenancyCharges } from '@/components/tenancies/tenancy-charges';
import { Banner } from '@/components/ui/banner';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { PersonCard } from '@/components/ui/person-card';
import { Section } from '@/components/ui/section';
import { SkeletonLines } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { useRouteId } from '@/hooks/use-route-id';
import { useCachedTenancy, useTenancy } from '@/queries/use-tenancies';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

const OPEN_STATUSES: Lease['status'][] = ['applied', 'approved', 'active', 'renewal_pending'];

export function TenancyScreen() {
  const id = useRouteId();
  const query = useTenancy(id);
  const searchResult = useCachedTenancy(id);

  if (query.isPending && searchResult) {
    return (
      <Screen title="Tenancy" query={query}>
        <ScrollContent>
          <PersonCard person={searchResult.tenant} />
          <LeaseSummaryCard lease={searchResult}>
            <InlineQueryFallback query={query} subject="the rest" skeleton={<SkeletonLines />} />
          </LeaseSummaryCard>
        </ScrollContent>
      </Screen>
    );
  }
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
    <LeaseSummaryCard lease={lease}>
      <Column gap="sm">
        <DetailRow isCompact label="Term" value={formatTerm(lease)} />
        <DetailRow isCompact label="Rent" value={formatRent(lease)} />
        <DetailRow isCompact label="Deposit" value={formatAmount(lease.depositAmount)} />
        <DetailRow isCompact label="Occupants" value={String(lease.occupants)} />
      </Column>
    </LeaseSummaryCard>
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
