import { expectText, fillField, getSheet, pressButton, selectOption } from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  createApplication,
  createApprovedLease,
  createListings,
  createMoveIn,
  filterByCommunity,
  requestMoveIn,
} from '../support/renting';

const LONG_VALUES = {
  annualRent: 1_250_000_01,
  maxInstalments: 12,
  prospectName: 'عبد الرحمن بن محمد بن عبد العزيز المنصوري',
};

test('unit search @main', async ({ openApp }) => {
  const page = await openApp('hamad', { path: '/units' });
  await captureScreen(page, 'units-search');
  // Only the demo communities have 1-bedroom units, so no scenario's marker overlaps theirs.
  await pressButton(page, /^Bedrooms, /);
  await selectOption(page, '1 bedroom');
  await pressButton(page, 'Show map');
  await captureScreen(page, 'units-map');
  await pressButton(page, 'Show list');
  await pressButton(page, /^All filters/);
  await selectOption(getSheet(page), '2');
  await fillField(page, 'Maximum rent', '130,000');
  await captureScreen(page, 'units-filters');
  await pressButton(page, /^Show \d+ homes/);
  await captureScreen(page, 'units-filtered');
  await pressButton(page, /^Sort by/);
  await captureScreen(page, 'units-sort');
  await selectOption(page, 'Largest');
  await pressButton(page, /^Rent, /);
  await fillField(page, 'Minimum rent', '140,000');
  await pressButton(getSheet(page), /^Show /);
  await captureScreen(page, 'units-rent-invalid');
  await fillField(page, 'Minimum rent', '129,999');
  await pressButton(getSheet(page), /^Show /);
  await expectText(page, 'No units match');
  await captureScreen(page, 'units-no-match');
});

test('unit and application @main', async ({ openApp }) => {
  const page = await openApp('hamad', { path: '/units' });
  await filterByCommunity(page, 'Creek Residences');
  await page
    .getByRole('button', { name: /Up to 4 instalments/ })
    .first()
    .click();
  await expectText(page, 'Amenities');
  await captureScreen(page, 'unit');
  await pressButton(page, /^View photos/);
  await captureScreen(page, 'unit-photos');
  await pressButton(page, 'Close');
  await page.getByRole('heading', { name: 'Location' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'unit-scrolled');
  await pressButton(page, 'Apply');
  await expectText(page, 'Lease ends');
  await captureScreen(page, 'application');
});

test('application with long values @main', async ({ openApp }) => {
  const listings = await createListings(LONG_VALUES);
  const path = `/units/${listings.unitId}`;
  const page = await openApp(listings.prospect, { path });
  await captureScreen(page, 'unit-long');
  await pressButton(page, 'Apply');
  await expectText(page, 'Lease ends');
  await captureScreen(page, 'application-long');
  await pressButton(page, 'Submit application');
  await expectText(page, 'Application sent');
  await captureScreen(page, 'application-done');
  await captureScreen(await openApp(listings.prospect, { path }), 'unit-applied');
  await captureScreen(await openApp(listings.otherProspect, { path }), 'unit-taken');
  await captureScreen(
    await openApp(listings.otherProspect, { path: `${path}/apply` }),
    'application-taken',
  );
});

test('move-in @main', async ({ openApp }) => {
  const listings = await createListings();
  const { leaseId } = await createApprovedLease(listings);
  const path = `/leases/${leaseId}/move-in`;
  const page = await openApp(listings.prospect, { path });
  await captureScreen(page, 'move-in');
  await pressButton(page, 'Request move-in');
  await captureScreen(page, 'move-in-invalid');
  await requestMoveIn(page);
  await expectText(page, 'Move-in requested');
  await captureScreen(page, 'move-in-done');
  await captureScreen(await openApp(listings.prospect, { path }), 'move-in-requested');
});

test('staff application review @main', async ({ openApp }) => {
  const listings = await createListings(LONG_VALUES);
  const { leaseId } = await createApplication(listings);
  const page = await openApp(listings.staff, { path: `/staff/applications/${leaseId}` });
  await captureScreen(page, 'staff-application');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'staff-application-approve');
  await pressButton(page, 'Approve application');
  await expectText(page, 'The deposit is due');
  await captureScreen(page, 'staff-application-approved');
  await pressButton(page, 'Cancel lease');
  await captureScreen(page, 'staff-application-cancel');
  await fillField(page, 'Reason', 'The flat needs repairs after a leak.');
  await pressButton(getSheet(page), 'Cancel lease');
  await expectText(page, 'Cancelled.');
  await captureScreen(page, 'staff-application-cancelled');
  await captureScreen(
    await openApp(listings.prospect, { path: `/leases/${leaseId}/move-in` }),
    'move-in-closed',
  );
});

test('staff move-in review @main', async ({ openApp }) => {
  const listings = await createListings();
  const { leaseId } = await createApprovedLease(listings, true);
  const { moveInId } = await createMoveIn(leaseId);
  const page = await openApp(listings.staff, { path: `/staff/move-ins/${moveInId}` });
  await captureScreen(page, 'staff-move-in');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'staff-move-in-schedule');
  await pressButton(page, 'Confirm date');
  await pressButton(page, 'Hand over keys');
  await captureScreen(page, 'staff-move-in-hand-over');
  await pressButton(page, 'Hand over early');
  await expectText(page, 'Moved in');
  await captureScreen(page, 'staff-move-in-completed');
});

test('unit states', async ({ openApp }) => {
  const { unitId, prospect: subject } = await createListings();
  await captureDataStates(openApp, { name: 'units-search', subject, path: '/units' });
  await captureDataStates(openApp, { name: 'unit', subject, path: `/units/${unitId}` });
  await captureDataStates(openApp, {
    name: 'application',
    subject,
    path: `/units/${unitId}/apply`,
  });
});

test('move-in and review states', async ({ openApp }) => {
  const listings = await createListings();
  const { leaseId } = await createApprovedLease(listings);
  const { moveInId } = await createMoveIn(leaseId);
  for (const [name, subject, path] of [
    ['move-in', listings.prospect, `/leases/${leaseId}/move-in`],
    ['staff-application', listings.staff, `/staff/applications/${leaseId}`],
    ['staff-move-in', listings.staff, `/staff/move-ins/${moveInId}`],
  ] as const) {
    await captureDataStates(openApp, { name, subject, path });
  }
});
