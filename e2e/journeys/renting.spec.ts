import {
  chooseFiles,
  expectText,
  fillField,
  getButton,
  getImagePath,
  getSheet,
  pressButton,
  selectOption,
  selectTab,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  createApplication,
  createListings,
  filterByCommunity,
  requestMoveIn,
  swipeLeft,
} from '../support/renting';

test('filters and the map narrow the search @renting', async ({ openApp }) => {
  const { prospect, communityName } = await createListings();
  const page = await openApp(prospect, { path: '/units' });
  await filterByCommunity(page, communityName);
  await expectText(page, /^3 homes$/);

  await pressButton(page, /^All filters/);
  await selectOption(getSheet(page), '2');
  await fillField(page, 'Maximum rent', '130,000');
  await pressButton(page, 'Show 1 home');
  await pressButton(page, 'Show map');
  await pressButton(page, 'See 1 home');

  await expect(getButton(page, /a year/)).toHaveAccessibleName(/^B-1204/);
});

test('the full-screen viewer opens on the photo that was swiped to @renting', async ({
  openApp,
}) => {
  const { prospect, unitId } = await createListings();
  const page = await openApp(prospect, { path: `/units/${unitId}` });
  await expectText(page, '1 / 2');
  await page.waitForLoadState('networkidle');

  await swipeLeft(page, { y: 180 });
  await pressButton(page, 'View photos, 2 of 2');

  await expectText(getSheet(page), '2 / 2');
});

test('applying reserves the unit and Home shows the review @renting @check-01', async ({
  openApp,
}) => {
  const { prospect, otherProspect, communityName, unitId } = await createListings();
  const page = await openApp(prospect);

  await pressButton(page, 'Find a home');
  await filterByCommunity(page, communityName);
  await pressButton(page, new RegExp(`^B-1204 · ${communityName}`));
  await pressButton(page, 'Apply');
  await pressButton(page, 'Submit application');
  await pressButton(page, 'Done');

  await expectText(page, 'Application under review');
  const otherPage = await openApp(otherProspect, { path: `/units/${unitId}` });
  await expectText(otherPage, 'This home has been taken');
});

test('the first instalment takes the remainder @renting @check-03', async ({ openApp }) => {
  const { prospect, staff, unitId } = await createListings({ annualRent: 100_000_01 });
  const page = await openApp(prospect, { path: `/units/${unitId}/apply` });
  const expectedAmounts = ['AED 33,333.35', 'AED 33,333.33', 'AED 33,333.33'];
  const amounts = page.getByText(/^AED 33,333\.\d\d$/).filter({ visible: true });

  await selectTab(page, '3');
  await expect(amounts).toHaveText(expectedAmounts);
  await pressButton(page, 'Submit application');
  await pressButton(page, 'Done');
  const staffPage = await openApp(staff);
  await pressButton(staffPage, 'Approve');
  await pressButton(staffPage, 'Approve application');
  await expectText(page, 'Application approved');
  await selectTab(page, 'Payments');

  await expect(amounts).toHaveText(expectedAmounts);
});

test('the second applicant is told that the unit is taken @renting', async ({ openApp }) => {
  const listings = await createListings();
  const page = await openApp(listings.otherProspect, { path: `/units/${listings.unitId}/apply` });
  await expectText(page, 'Lease ends');
  await createApplication(listings);

  await pressButton(page, 'Submit application');

  await expectText(page, 'Someone else has just reserved B-1204');
  await expect(getButton(page, 'See other homes')).toBeVisible();
});

test('a rejected applicant reads the reason @renting', async ({ openApp }) => {
  const listings = await createListings();
  const { leaseId } = await createApplication(listings);
  const page = await openApp(listings.prospect);
  const staffPage = await openApp(listings.staff, { path: `/staff/applications/${leaseId}` });

  await pressButton(staffPage, 'Reject');
  await fillField(staffPage, 'Reason', 'This home is for up to four people.');
  await pressButton(staffPage, 'Reject application');

  await expectText(page, 'This home is for up to four people.');
});

test('a new user signs in, applies, pays, moves in and is a resident @renting', async ({
  openApp,
}) => {
  test.slow();
  const { staff, communityName } = await createListings();
  const page = await openApp(null);
  const staffPage = await openApp(staff);

  await test.step('sign in', async () => {
    await pressButton(page, 'Sign in');
    await pressButton(page, /^New user/);
    await fillField(page, 'Full name', 'Salma Darwish');
    await fillField(page, 'Mobile number', '050 123 4567');
    await pressButton(page, 'Continue');
  });

  await test.step('apply', async () => {
    await pressButton(page, 'Find a home');
    await filterByCommunity(page, communityName);
    await pressButton(page, new RegExp(`^B-1204 · ${communityName}`));
    await pressButton(page, 'Apply');
    await pressButton(page, 'Submit application');
    await pressButton(page, 'Done');
  });

  await test.step('staff approve', async () => {
    await pressButton(staffPage, /^Application · B-1204/);
    await expectText(staffPage, 'No passport, visa or Emirates ID yet.');
    await pressButton(staffPage, 'Approve');
    await pressButton(staffPage, 'Approve application');
    await pressButton(staffPage, 'Back');
  });

  await test.step('pay the deposit', async () => {
    await pressButton(page, 'Pay AED 6,000.00');
    await pressButton(page, /^Succeeds/);
    await expectText(page, 'Payment received');
    await pressButton(page, 'Done');
  });

  await test.step('request the move-in', async () => {
    await pressButton(page, /^Plan your move-in/);
    await pressButton(page, /^Tenancy contract/);
    await chooseFiles(page, 'Choose a photo', getImagePath('notice-water'));
    await expectText(page, 'was sent for review');
    await requestMoveIn(page);
    await pressButton(page, 'Done');
  });

  await test.step('staff hand over the keys', async () => {
    await pressButton(staffPage, /^Move-in on/);
    await pressButton(staffPage, 'Approve');
    await pressButton(staffPage, 'Confirm date');
    await pressButton(staffPage, 'Hand over keys');
    await pressButton(staffPage, 'Confirm handover');
  });

  await expect(getButton(page, /^Unit B-1204, Lease ends/)).toBeVisible();
});
