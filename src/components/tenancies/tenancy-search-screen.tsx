import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import type { TenancySummary } from '@/api/generated';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { LEASE_STATUS_PILLS } from '@/components/leases/lease-pills';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { SearchInput } from '@/components/ui/search-input';
import { StateView } from '@/components/ui/state-view';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useTenancySearch } from '@/queries/use-tenancies';
import { toDubaiTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';

export function TenancySearchScreen() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useTenancySearch(search);

  return (
    <Screen
      title="Find a tenancy"
      query={query}
      toolbar={
        <SearchInput
          label="Name, mobile or unit"
          autoFocus
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      {search === '' ? (
        <ScrollContent>
          <StateView
            icon={Search}
            title="Who are you looking for?"
            message="Type a name, a mobile number or a unit to see its lease, charges and documents."
          />
        </ScrollContent>
      ) : (
        <PagedList
          query={query}
          subject="the tenancies"
          isGrouped
          empty={{
            icon: SearchX,
            title: 'No tenancies match',
            message: 'Try part of the name or the last digits of the mobile number.',
            action: {
              label: 'Start again',
              variant: 'secondary',
              onPress: () => setSearchText(''),
            },
          }}
          renderRow={(tenancy) => <TenancyRow tenancy={tenancy} />}
        />
      )}
    </Screen>
  );
}

function TenancyRow({ tenancy }: { tenancy: TenancySummary }) {
  const { id, tenant, unit, status, startDate, endDate } = tenancy;
  const isNarrow = useIsNarrow();
  const pill = LEASE_STATUS_PILLS[status];
  const term = [startDate, endDate].map((date) => toDubaiTime(date).format('MMM YYYY')).join(' – ');
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={tenant.fullName} />}
      title={tenant.fullName}
      subtitle={`${joinParts(unit.code, unit.communityName)}\n${term}`}
      trailing={<Pill {...pill} />}
      trailingLabel={pill.label}
      hasChevron={false}
      onPress={() => router.push(`/staff/tenancies/${id}`)}
    />
  );
}
