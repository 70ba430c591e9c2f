import {
  expectText,
  fillField,
  getSheet,
  getText,
  pickDate,
  pressButton,
  selectOption,
} from '../support/actions';
import {
  createEveningBooking,
  createNeighbourhoodWithCourt,
  formatDayAhead,
  selectDay,
} from '../support/amenities';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

test('bookings @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/bookings' });
  await captureScreen(page, 'bookings');
  await pressButton(page, /^Cancel Padel court/);
  await captureScreen(page, 'bookings-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Past bookings');
  await captureScreen(page, 'bookings-past');
  await pressButton(page, 'Back');
  await pressButton(page, /^Padel court/);
  await selectDay(page, 2);
  await selectOption(page, '4:00 pm, Free');
  await captureScreen(page, 'book-slot');
  await pressButton(page, 'Back');
  await pressButton(page, /^Lap pool/);
  await selectDay(page, 3);
  await captureScreen(page, 'book-slot-closure');
});

test('bookings with nothing to book', async ({ openApp }) => {
  const page = await openApp('hamad', { path: '/bookings' });
  await captureScreen(page, 'bookings-no-lease');
  await pressButton(page, 'Past bookings');
  await captureScreen(page, 'bookings-past-empty');
  await captureScreen(await openApp('maya', { path: '/bookings' }), 'bookings-before-move-in');
  const { resident } = await createNeighbourhood();
  await captureScreen(await openApp(resident, { path: '/bookings' }), 'bookings-empty');
});

test('late booking and the limit @main', async ({ openApp }) => {
  const { amenityId, resident } = await createNeighbourhoodWithCourt({
    name: 'ملعب البادل المغطى بجانب حديقة الأطفال والمسبح',
    openTime: '00:00',
    closeTime: '00:00',
    gapMinutes: 0,
  });
  await createEveningBooking(amenityId, resident, 2);
  const page = await openApp(resident, { path: '/bookings' });
  await captureScreen(page, 'bookings-long-name');
  await pressButton(page, /Open 24 hours$/);
  await page.getByRole('radio', { name: /Free$/ }).first().click();
  await pressButton(page, 'Confirm booking');
  await captureScreen(page, 'book-slot-late');
  await pressButton(page, 'Book anyway');
  await expectText(page, 'in the last 2 hours');
  await captureScreen(page, 'bookings-booked');
  await pressButton(page, /Open 24 hours$/);
  await expectText(page, 'which is the limit');
  await captureScreen(page, 'book-slot-limit');
});

test('bookings states', async ({ openApp }) => {
  const subject = 'layla';
  await captureDataStates(openApp, { name: 'bookings', subject, path: '/bookings' });
  await captureDataStates(openApp, { name: 'bookings-past', subject, path: '/bookings/past' });
});

test('slot states', async ({ openApp }) => {
  const { amenityId, resident } = await createNeighbourhoodWithCourt();
  const path = `/amenities/${amenityId}`;
  await captureDataStates(openApp, { name: 'book-slot', subject: resident, path });
  await captureScreen(await openApp('layla', { path }), 'book-slot-not-found');
});

test('staff amenities @main', async ({ openApp }) => {
  const page = await openApp('noura', { path: '/staff/amenities' });
  await captureScreen(page, 'staff-amenities');
  await pressButton(page, /^Lap pool, Creek/);
  await captureScreen(page, 'staff-amenity');
  await pressButton(page, /^Remove closure/);
  await captureScreen(page, 'staff-amenity-remove-closure');
  await pressButton(getSheet(page), 'Go back');
  await pressButton(page, 'Edit amenity');
  await captureScreen(page, 'staff-amenity-edit');
  await getText(page, '7:30 – 8:30 pm').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-amenity-edit-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Gym studio, Creek/);
  await pressButton(page, /^Bookings, /);
  await captureScreen(page, 'staff-amenity-bookings');
  await selectDay(page, 4);
  await captureScreen(page, 'staff-amenity-bookings-empty');
});

test('staff amenity forms', async ({ openApp }) => {
  const { communityId, resident, staff } = await createNeighbourhood();
  const page = await openApp(staff, { path: '/staff/amenities' });
  await captureScreen(page, 'staff-amenities-empty');
  await pressButton(page, 'Add an amenity');
  await pickDate(page, 'Closes', '08:30');
  await pressButton(page, 'Add amenity');
  await captureScreen(page, 'staff-amenity-new-invalid');

  const { id } = await runScenario<{ id: string }>('amenities/create_amenity', { communityId });
  await createEveningBooking(id, resident, 2);
  const closurePage = await openApp(staff, { path: `/staff/amenities/${id}/close` });
  await pressButton(closurePage, 'Add closure');
  await captureScreen(closurePage, 'staff-amenity-closure-invalid');
  await pickDate(closurePage, 'From', `${formatDayAhead(2)}T06:00`);
  await pickDate(closurePage, 'Until', `${formatDayAhead(3)}T12:00`);
  await fillField(closurePage, 'Reason', 'Resurfacing the court');
  await pressButton(closurePage, 'Add closure');
  await expectText(closurePage, 'Cancel 1 booking?');
  await captureScreen(closurePage, 'staff-amenity-closure-confirm');
});

test('staff amenity states', async ({ openApp }) => {
  const { amenityId, staff: subject } = await createNeighbourhoodWithCourt();
  const path = `/staff/amenities/${amenityId}`;
  await captureDataStates(openApp, { name: 'staff-amenities', subject, path: '/staff/amenities' });
  await captureDataStates(openApp, { name: 'staff-amenity', subject, path });
  await captureDataStates(openApp, {
    name: 'staff-amenity-bookings',
    subject,
    path: `${path}/bookings`,
  });
});
