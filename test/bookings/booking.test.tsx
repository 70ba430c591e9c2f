import type { Amenity, Booking, SlotAvailability } from '@/api/generated';

import { api, buildPage, getSentBodies } from '../support/api';
import { advanceTime, pressControl, renderApp, screen, setOffline } from '../support/render-app';

const COURT: Amenity = {
  id: 'court',
  communityId: 'creek',
  communityName: 'Creek Residences',
  name: 'Padel court',
  photoKey: null,
  openTime: '06:00:00',
  closeTime: '23:00:00',
  slotMinutes: 60,
  gapMinutes: 60,
  capacity: 4,
};

/** Its cancellation deadline is one minute after the tests' start time. */
const TIMES = {
  start: '2027-01-11T14:01:00+04:00',
  end: '2027-01-11T15:01:00+04:00',
  cancellationDeadline: '2027-01-11T12:01:00+04:00',
  closureReason: '',
};
const SLOT: SlotAvailability = { ...TIMES, status: 'available', remainingCapacity: 3 };
const BOOKING: Booking = {
  ...TIMES,
  id: 'booking',
  amenityId: COURT.id,
  amenityName: COURT.name,
  communityName: COURT.communityName,
  status: 'confirmed',
};

async function openBookings() {
  api.onGet('/amenities').reply(200, [COURT]);
  api.onGet('/bookings').reply(200, buildPage([BOOKING]));
  await renderApp('/bookings');
  expect(await findCancelButton()).toBeEnabled();
}

function findCancelButton() {
  return screen.findByRole('button', { name: /^Cancel Padel court/ });
}

function openCourt({ bookableDates = ['2027-01-11'], hasReachedBookingLimit = false } = {}) {
  api.onGet('/amenities/court').reply(200, COURT);
  api
    .onGet('/amenities/court/booking-options')
    .reply(200, { bookableDates, hasReachedBookingLimit });
  api.onGet('/amenities/court/slots').reply(200, [SLOT]);
  return renderApp('/amenities/court');
}

test('Cancel is disabled when its deadline passes on screen', async () => {
  await openBookings();

  await advanceTime(80_000);

  expect(await findCancelButton()).toBeDisabled();
});

test('Cancel is disabled offline', async () => {
  await openBookings();

  await setOffline();

  expect(await findCancelButton()).toBeDisabled();
});

test('a slot past its cancellation deadline warns before it is booked', async () => {
  await openCourt();
  await pressControl('2:01 pm, 3 left', 'radio');
  await advanceTime(80_000);

  await pressControl('Confirm booking');

  expect(screen.getByText("This booking can't be cancelled")).toBeOnTheScreen();
  expect(getSentBodies('post', '/bookings')).toEqual([]);
});

test('a resident at the booking limit cannot confirm', async () => {
  await openCourt({ hasReachedBookingLimit: true });

  await pressControl('2:01 pm, 3 left', 'radio');

  expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});

test('a tenancy with no bookable day is explained', async () => {
  await openCourt({ bookableDates: [] });

  expect(await screen.findByText(/must be within your tenancy/)).toBeOnTheScreen();
});
