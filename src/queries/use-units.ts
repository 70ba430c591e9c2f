import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getUnit,
  listUnitCounts,
  type ListUnitCountsParams,
  listUnits,
  type ListUnitsParams,
  previewSchedule,
  type PreviewScheduleParams,
  type UnitDetail,
  type UnitListing,
} from '@/api/generated';
import { findCachedRow, usePagedQuery } from '@/queries/paging';

const SEARCH_KEY = ['leases', 'units', 'search'];

/** A unit's detail, of which only the listing is certain to have loaded. */
export type PartialUnitDetail = Pick<UnitDetail, 'unit'> & Partial<UnitDetail>;

function buildDetailKey(id: string) {
  return ['leases', 'units', 'detail', id];
}

export function useUnitSearch(params: ListUnitsParams) {
  return usePagedQuery({
    queryKey: [...SEARCH_KEY, params],
    fetchPage: (page) => listUnits({ ...params, page }),
  });
}

export function useUnitCounts(params: ListUnitCountsParams) {
  return useQuery({
    queryKey: ['leases', 'units', 'counts', params],
    queryFn: () => listUnitCounts(params),
  });
}

export function useUnit(id: string) {
  return useQuery({ queryKey: buildDetailKey(id), queryFn: () => getUnit(id) });
}

/** Like `useUnit`, but returns the search's listing until the detail arrives. */
export function usePartialUnit(id: string) {
  const queryClient = useQueryClient();
  return useQuery<PartialUnitDetail>({
    queryKey: buildDetailKey(id),
    queryFn: () => getUnit(id),
    placeholderData: () => {
      const unit = findCachedRow<UnitListing>(queryClient, SEARCH_KEY, id);
      return unit && { unit };
    },
  });
}

export function useSchedulePreview(unitId: string, terms: PreviewScheduleParams) {
  return useQuery({
    queryKey: ['leases', 'units', 'schedule', unitId, terms],
    queryFn: () => previewSchedule(unitId, terms),
    placeholderData: keepPreviousData,
  });
}
