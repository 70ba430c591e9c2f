import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import type { ListUnitsSort } from '@/api/generated';
import { PagedList } from '@/components/layout/paged-list';
import { Screen } from '@/components/layout/screen';
import { RoundButton } from '@/components/ui/round-button';
import { SkeletonPhotoCards } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import type { StateViewProps } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { UnitCard } from '@/components/units/unit-card';
import { UnitFilterBar } from '@/components/units/unit-filter-bar';
import { buildSearchParams, NO_FILTERS } from '@/components/units/unit-filters';
import { UnitMap } from '@/components/units/unit-map';
import { UnitSortButton } from '@/components/units/unit-sort-button';
import { useUnitSearch } from '@/queries/use-units';
import { formatCount } from '@/utils/numbers';

const NO_UNITS_STATE: StateViewProps = {
  icon: House,
  title: 'No homes available right now',
  message: 'Ask a community team when the next one is expected.',
  action: { label: 'Send an enquiry', onPress: () => router.push('/enquiries/new') },
};

export function UnitSearchScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<ListUnitsSort>('lowest_rent');
  const [isMapShown, setIsMapShown] = useState(false);
  const params = buildSearchParams(filters);
  const query = useUnitSearch({ ...params, sort });

  const noMatchState: StateViewProps = {
    icon: Search,
    title: 'No units match; adjust filters.',
    message: 'Try a wider rent range, another community or a later date.',
    action: { label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) },
  };
  const isFiltered = Object.values(params).some((value) => value !== undefined);
  const emptyState = isFiltered ? noMatchState : NO_UNITS_STATE;

  function listCommunityUnits(communityId: string) {
    setFilters({ ...filters, communityId });
    setIsMapShown(false);
  }

  return (
    <Screen
      title="Find a home"
      query={query}
      action={
        <RoundButton
          icon={isMapShown ? List : MapIcon}
          label={isMapShown ? 'Show list' : 'Show map'}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
      toolbar={
        <>
          <UnitFilterBar filters={filters} onChange={setFilters} />
          {!isMapShown && query.data?.count !== 0 && (
            <Row justify="space-between">
              <Text variant="small" weight="semibold" aria-live="polite">
                {query.data && formatCount(query.data.count, 'home')}
              </Text>
              <UnitSortButton value={sort} onChange={setSort} />
            </Row>
          )}
        </>
      }
    >
      {isMapShown ? (
        <UnitMap params={params} empty={emptyState} onOpenCommunity={listCommunityUnits} />
      ) : (
        <PagedList
          // A new search starts at the top.
          key={JSON.stringify([params, sort])}
          query={query}
          subject="the homes"
          skeleton={<SkeletonPhotoCards />}
          empty={emptyState}
          renderRow={(unit) => (
            <UnitCard unit={unit} onPress={() => router.push(`/units/${unit.id}`)} />
          )}
        />
      )}
    </Screen>
  );
}
