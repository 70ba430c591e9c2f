import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type Amenity,
  type Booking,
  cancelBooking,
  createBooking,
  getAmenity,
  getBookingOptions,
  listAmenities,
  listBookings,
  listSlots,
} from '@/api/generated';
import { usePagedQuery } from '@/queries/paging';

const OVERVIEW_KEY = ['amenities', 'overview'];

export interface BookingOverview {
  amenities: Amenity[];
  upcomingBookings: Booking[];
}

export function useBookingOverview() {
  return useQuery({
    queryKey: OVERVIEW_KEY,
    queryFn: async (): Promise<BookingOverview> => {
      const [amenities, upcomingBookings] = await Promise.all([
        listAmenities(),
        fetchUpcomingBookings(),
      ]);
      return { amenities, upcomingBookings };
    },
  });
}

export function usePastBookings() {
  return usePagedQuery({
    queryKey: ['amenities', 'past-bookings'],
    fetchPage: (page) => listBookings({ isUpcoming: false, page }),
  });
}

export function useAmenity(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['amenities', 'detail', id],
    queryFn: () => getAmenity(id),
    placeholderData: () =>
      queryClient
        .getQueryData<BookingOverview>(OVERVIEW_KEY)
        ?.amenities.find((amenity) => amenity.id === id),
  });
}

export function useBookingOptions(amenityId: string) {
  return useQuery({
    queryKey: ['amenities', 'booking-options', amenityId],
    queryFn: () => getBookingOptions(amenityId),
  });
}

export function useSlots(amenityId: string, date: string | undefined) {
  return useQuery({
    queryKey: ['amenities', 'slots', amenityId, date],
    queryFn: date ? () => listSlots(amenityId, { date }) : skipToken,
    // A neighbour's booking sends no live hint, so each visit to a day refetches it.
    staleTime: 0,
  });
}

export function useCreateBooking(amenityId: string) {
  return useMutation({ mutationFn: (start: string) => createBooking({ amenityId, start }) });
}

export function useCancelBooking() {
  return useMutation({ mutationFn: (id: string) => cancelBooking(id) });
}

/** The limit per amenity keeps this list short, so it loads whole. */
async function fetchUpcomingBookings(page = 1): Promise<Booking[]> {
  const { results, nextPage } = await listBookings({ isUpcoming: true, page });
  return nextPage ? [...results, ...(await fetchUpcomingBookings(nextPage))] : results;
}
