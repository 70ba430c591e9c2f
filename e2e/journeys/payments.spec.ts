import { readFile } from 'node:fs/promises';

import {
  expectText,
  getButton,
  getNotification,
  getSheet,
  pressButton,
  selectTab,
  setOffline,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createRentDue } from '../support/payments';
import { createNeighbourhood, runScenario } from '../support/server';

const PAY_RENT = 'Pay AED 30,000.00';

test('an approved applicant pays the deposit and gets a receipt @renting @check-02', async ({
  openApp,
}) => {
  const { communityId, staff } = await createNeighbourhood();
  const { leaseId, applicant } = await runScenario<{ leaseId: string; applicant: string }>(
    'payments/create_application',
    { communityId },
  );
  const page = await openApp(applicant, { path: '/payments' });
  const staffPage = await openApp(staff, { path: `/staff/applications/${leaseId}` });
  await pressButton(staffPage, 'Approve');
  await pressButton(getSheet(staffPage), /^Approve/);

  await pressButton(page, 'Pay AED 6,000.00');
  await pressButton(page, /^Succeeds/);

  await expectText(page, 'Payment received');
  await expectText(page, /^R-\d{6}$/);
  await pressButton(page, 'Done');
  await selectTab(page, 'History');
  await expect(getButton(page, /^Security deposit, Paid/)).toBeVisible();
});

test('offline, Payments shows the cached history with Pay disabled @tenancy @check-10', async ({
  openApp,
}) => {
  const { resident } = await createRentDue();
  const page = await openApp(resident, { path: '/payments' });
  await expect(getButton(page, PAY_RENT)).toBeEnabled();
  await page.waitForLoadState('networkidle');
  await selectTab(page, 'More');

  await setOffline(page);
  await selectTab(page, 'Payments');
  await selectTab(page, 'History');

  await expectText(page, "You're offline");
  await expect(getButton(page, /^Rent · 1 of 4, Paid/)).toBeVisible();
  await expect(getButton(page, PAY_RENT)).toBeDisabled();
});

test('a declined card leaves the rent due, and another card pays it @tenancy', async ({
  openApp,
}) => {
  const { resident } = await createRentDue();
  const page = await openApp(resident, { path: '/payments' });

  await pressButton(page, PAY_RENT);
  await pressButton(page, /^Is declined/);
  await expectText(getSheet(page), 'Your card was declined.');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectText(page, 'Your card was declined.');

  await pressButton(page, PAY_RENT);
  await pressButton(page, /^Succeeds/);
  await expectText(page, 'Payment received');
});

test('a late confirmation is completed by its push @tenancy', async ({ openApp }) => {
  const { resident, dueChargeId } = await createRentDue();
  const page = await openApp(resident, {
    path: '/payments',
    pushPermission: 'granted',
    prepare: (newPage) => newPage.clock.install(),
  });
  await pressButton(page, PAY_RENT);
  await pressButton(page, /^Confirms late/);
  await expectText(page, 'Confirming your payment');

  await page.clock.fastForward('01:00');
  await expectText(page, 'Your payment is still being confirmed');
  await pressButton(page, 'Done');
  await runScenario('payments/emit_success_event', { chargeId: dueChargeId });
  await getNotification(page, /Payment received/).click();

  await expect(getButton(page, 'Share receipt')).toBeVisible();
});

test('a receipt reopens from History and is shared with an Arabic name @tenancy', async ({
  openApp,
}) => {
  const { resident } = await createRentDue({ residentName: 'ليلى حداد' });
  const page = await openApp(resident, { path: '/payments' });
  await selectTab(page, 'History');
  await pressButton(page, /^Rent · 1 of 4/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share receipt'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('ليلى حداد');
});
