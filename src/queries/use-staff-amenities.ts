import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type AmenityDetailsRequest,
  createAmenity,
  createClosure,
  deleteClosure,
  getClosureImpact,
  type GetClosureImpactParams,
  getStaffAmenity,
  listClosures,
  listDayBookings,
  listStaffAmenities,
  type NewAmenityRequest,
  type NewClosureRequest,
  previewSlots,
  type PreviewSlotsParams,
  type StaffAmenity,
  updateAmenity,
} from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useDetailMutation } from '@/queries/use-detail-mutation';

const LIST_KEY = ['amenities', 'staff-list'];

function buildDetailKey(id: string) {
  return ['amenities', 'staff-detail', id];
}

export function useStaffAmenities(communityId: string | undefined) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, communityId],
    fetchPage: (page) => listStaffAmenities({ communityId, page }),
  });
}

export function useStaffAmenity(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getStaffAmenity(id),
    placeholderData: () => findCachedRow<StaffAmenity>(queryClient, LIST_KEY, id),
  });
}

export function useSlotPreview(schedule: PreviewSlotsParams) {
  return useQuery({
    queryKey: ['amenities', 'slot-preview', schedule],
    queryFn: () => previewSlots(schedule),
    placeholderData: keepPreviousData,
  });
}

export function useDayBookings(amenityId: string, date: string) {
  return usePagedQuery({
    queryKey: ['amenities', 'day-bookings', amenityId, date],
    fetchPage: (page) => listDayBookings(amenityId, { date, page }),
  });
}

export function useClosures(amenityId: string) {
  return useQuery({
    queryKey: ['amenities', 'closures', amenityId],
    queryFn: () => listClosures(amenityId),
  });
}

export function useCreateAmenity() {
  const { headers } = useIdempotencyKey();
  return useMutation({
    mutationFn: (amenity: NewAmenityRequest) => createAmenity(amenity, headers),
  });
}

export function useUpdateAmenity(id: string) {
  return useDetailMutation(buildDetailKey(id), (details: AmenityDetailsRequest) =>
    updateAmenity(id, details),
  );
}

/** A mutation, so that the count is read at the moment of confirmation and never cached. */
export function useClosureImpactCheck(amenityId: string) {
  return useMutation({
    mutationFn: (period: GetClosureImpactParams) => getClosureImpact(amenityId, period),
    meta: { skipsRefetch: true },
  });
}

export function useCreateClosure(amenityId: string) {
  const { headers } = useIdempotencyKey();
  return useMutation({
    mutationFn: (closure: NewClosureRequest) => createClosure(amenityId, closure, headers),
  });
}

export function useDeleteClosure() {
  return useMutation({ mutationFn: (id: string) => deleteClosure(id) });
}
