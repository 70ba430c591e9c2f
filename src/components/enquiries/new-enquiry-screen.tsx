import { EnquiryForm } from '@/components/enquiries/enquiry-form';
import { buildHomeOptions } from '@/components/form/home-options';
import { QueryScreen } from '@/components/layout/query-state';
import { buildNamedOptions } from '@/components/ui/option';
import { useCommunities } from '@/queries/use-communities';
import { useLeases } from '@/queries/use-leases';

/** A resident writes about one of their homes. Anyone else chooses a community. */
export function NewEnquiryScreen() {
  const query = useLeases({ status: 'active' });
  return (
    <QueryScreen title="New enquiry" query={query} subject="your details">
      {({ rows: leases }) =>
        leases.length > 0 ? (
          <EnquiryForm targetField="leaseId" targetOptions={buildHomeOptions(leases)} />
        ) : (
          <CommunityEnquiryScreen />
        )
      }
    </QueryScreen>
  );
}

function CommunityEnquiryScreen() {
  const query = useCommunities();
  return (
    <QueryScreen title="New enquiry" query={query} subject="our communities">
      {(communities) => (
        <EnquiryForm targetField="communityId" targetOptions={buildNamedOptions(communities)} />
      )}
    </QueryScreen>
  );
}
