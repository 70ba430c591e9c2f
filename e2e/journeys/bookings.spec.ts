import type { Page } from '@playwright/test';

import {
  chooseFiles,
  expectText,
  fillField,
  getButton,
  getImagePath,
  getNotification,
  getSheet,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
} from '../support/actions';
import {
  createEveningBooking,
  createNeighbourhoodWithCourt,
  formatDayAhead,
  selectDay,
} from '../support/amenities';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

/** Submits a closure from 5 to 9 pm, two days ahead, from the amenity's screen. */
async function submitEveningClosure(page: Page) {
  await pressButton(page, 'Add a closure');
  await pickDate(page, 'From', `${formatDayAhead(2)}T17:00`);
  await pickDate(page, 'Until', `${formatDayAhead(2)}T21:00`);
  await fillField(page, 'Reason', 'New nets');
  await pressButton(page, 'Add closure');
}

test('a resident books a slot, then cancels it @services', async ({ openApp }) => {
  const { resident } = await createNeighbourhoodWithCourt();
  const page = await openApp(resident, { path: '/bookings' });

  await pressButton(page, /^Padel court/);
  await selectDay(page, 2);
  await selectOption(page, '6:00 pm, Free');
  await pressButton(page, 'Confirm booking');
  await pressButton(page, /^Cancel Padel court, .*6:00 – 7:00 pm/);
  await pressButton(getSheet(page), 'Cancel booking');

  await expect(getButton(page, /^Cancel Padel court/)).toBeHidden();
  await pressButton(page, 'Past bookings');
  await expectText(page, /^Cancelled$/);
});

test('a slot that a neighbour took is refused and shown as full @services @check-06', async ({
  openApp,
}) => {
  const { amenityId, resident, neighbour } = await createNeighbourhoodWithCourt();
  const page = await openApp(resident, { path: `/amenities/${amenityId}` });
  await selectDay(page, 2);
  await selectOption(page, '6:00 pm, Free');
  await createEveningBooking(amenityId, neighbour, 2);

  await pressButton(page, 'Confirm booking');

  await expectText(page, 'Sorry, that slot is now full.');
  await expect(page.getByRole('radio', { name: '6:00 pm, Full' })).toBeDisabled();
  await expect(getButton(page, 'Confirm booking')).toBeDisabled();
});

test('a booking that starts in 90 minutes cannot be cancelled @services @check-07', async ({
  openApp,
}) => {
  const { amenityId, resident } = await createNeighbourhoodWithCourt();
  await runScenario('amenities/create_imminent_booking', {
    amenityId,
    subject: resident,
    minutesAhead: 90,
  });

  const page = await openApp(resident, { path: '/bookings' });

  await expect(getButton(page, /^Cancel Padel court/)).toBeDisabled();
  await expectText(page, "Bookings can't be cancelled in the last 2 hours.");
});

test('staff add an amenity and a resident sees it live @services', async ({ openApp }) => {
  const { resident, staff } = await createNeighbourhood();
  const residentPage = await openApp(resident, { path: '/bookings' });
  const staffPage = await openApp(staff, { path: '/staff/amenities' });

  await pressButton(staffPage, 'Add an amenity');
  await fillField(staffPage, 'Name', 'Squash court');
  await pickDate(staffPage, 'Closes', '14:00');
  await expectText(staffPage, '3 slots a day');
  await pressButton(staffPage, 'Add amenity');

  await expect(getButton(residentPage, 'Squash court, 8 am – 2 pm')).toBeVisible();
});

test('a closure cancels a booking and tells its holder @services', async ({ openApp }) => {
  const { amenityId, resident, staff } = await createNeighbourhoodWithCourt();
  await createEveningBooking(amenityId, resident, 2);
  const residentPage = await openApp(resident, { path: '/news', pushPermission: 'granted' });
  const staffPage = await openApp(staff, { path: `/staff/amenities/${amenityId}` });

  await submitEveningClosure(staffPage);
  await pressButton(staffPage, 'Close and cancel 1 booking');

  await getNotification(residentPage, 'Booking cancelled: Padel court').click();
  await expectText(residentPage, 'Closed at this time: New nets');
  await expect(getButton(staffPage, 'Remove closure, New nets')).toBeVisible();
});

test("staff change an amenity's hours and a resident sees them live @services", async ({
  openApp,
}) => {
  const { amenityId, resident, staff } = await createNeighbourhoodWithCourt();
  const residentPage = await openApp(resident, { path: '/bookings' });
  const staffPage = await openApp(staff, { path: `/staff/amenities/${amenityId}` });

  await pressButton(staffPage, 'Edit amenity');
  await pickDate(staffPage, 'Closes', '14:00');
  await pressButton(staffPage, 'Save changes');

  await expectText(staffPage, '6 am – 2 pm');
  await expect(getButton(residentPage, 'Padel court, 6 am – 2 pm')).toBeVisible();
});

test('staff add an amenity with a photo @services', async ({ openApp }) => {
  const { staff } = await createNeighbourhood();
  const page = await openApp(staff, { path: '/staff/amenities/new' });

  await fillField(page, 'Name', 'Lap pool');
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose a photo', getImagePath('amenity-pool'));
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  await pressButton(page, 'Add amenity');
  await selectTab(page, 'Amenities');
  await pressButton(page, /^Lap pool/);

  await expect(getButton(page, 'View photo')).toBeVisible();
});

test('removing a closure frees its slots @services', async ({ openApp }) => {
  const { amenityId, resident, staff } = await createNeighbourhoodWithCourt();
  const staffPage = await openApp(staff, { path: `/staff/amenities/${amenityId}` });
  await submitEveningClosure(staffPage);
  await expect(getButton(staffPage, 'Remove closure, New nets')).toBeVisible();
  const residentPage = await openApp(resident, { path: `/amenities/${amenityId}` });
  await selectDay(residentPage, 2);
  await expect(residentPage.getByRole('radio', { name: '6:00 pm, Closed' })).toBeVisible();

  await pressButton(staffPage, 'Remove closure, New nets');
  await pressButton(staffPage, 'Remove closure');

  await expect(residentPage.getByRole('radio', { name: '6:00 pm, Free' })).toBeVisible();
});
