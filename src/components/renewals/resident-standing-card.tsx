import type { ResidentStanding } from '@/api/generated';
import { describeExpiredDocuments } from '@/components/renewals/expired-documents';
import { Banner } from '@/components/ui/banner';
import { PersonCard } from '@/components/ui/person-card';
import { formatAmount } from '@/utils/numbers';

/** The resident, with anything that staff should weigh before another year. */
export function ResidentStandingCard({ standing }: { standing: ResidentStanding }) {
  const { resident, overdueAmount, expiredDocumentTypes } = standing;
  return (
    <>
      <PersonCard person={resident} />
      {overdueAmount > 0 && (
        <Banner tone="warning" message={`${formatAmount(overdueAmount)} is overdue.`} />
      )}
      {expiredDocumentTypes.length > 0 && (
        <Banner
          tone="warning"
          message={`Their ${describeExpiredDocuments(expiredDocumentTypes)}.`}
        />
      )}
    </>
  );
}
