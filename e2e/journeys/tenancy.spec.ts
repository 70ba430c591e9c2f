import {
  expectText,
  fillField,
  getButton,
  getSheet,
  pickDate,
  pressButton,
  selectOption,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { runScenario } from '../support/server';
import { createTenancy, getDateAhead, IBAN } from '../support/tenancy';

test('Renew is hidden at 100 days and shows at 89 @tenancy @check-08', async ({ openApp }) => {
  const early = await createTenancy({ daysLeft: 100 });
  const earlyPage = await openApp(early.resident, { path: `/leases/${early.leaseId}` });
  await expectText(earlyPage, '100 days left');
  await expect(getButton(earlyPage, 'Renew')).toHaveCount(0);

  const due = await createTenancy({ daysLeft: 89 });
  const duePage = await openApp(due.resident, { path: `/leases/${due.leaseId}` });
  await expect(getButton(duePage, 'Renew')).toBeVisible();
});

test('a vacating date 10 days ahead is refused @tenancy @check-09', async ({ openApp }) => {
  const { resident, leaseId } = await createTenancy({ daysLeft: 200 });
  const page = await openApp(resident, { path: `/leases/${leaseId}` });

  await pressButton(page, 'Plan a move-out');
  await pickDate(page, 'Vacating date', getDateAhead(10));
  await fillField(page, 'Refund IBAN', IBAN);
  await pressButton(page, 'Give notice');

  await expectText(page, "We need 30 days' notice");
});

test('an offer is sent, accepted and approved @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({ daysLeft: 89 });
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}` });
  const staffPage = await openApp(staff, { path: '/staff/queue' });

  await pressButton(staffPage, /^Send a renewal offer/);
  await fillField(staffPage, "Next year's rent (AED)", '124,000');
  await pressButton(staffPage, 'Send offer');
  await expectText(residentPage, '3.3% more than this year');

  await pressButton(residentPage, 'Renew');
  await selectOption(residentPage, '2');
  await pressButton(residentPage, 'Accept offer');
  await pressButton(residentPage, 'Done');
  await expectText(residentPage, 'Under review');

  await pressButton(staffPage, /^Renewal from/);
  await pressButton(staffPage, 'Approve');
  await pressButton(getSheet(staffPage), 'Approve renewal');
  await expectText(residentPage, 'Approved');

  await pressButton(residentPage, 'New lease');
  await expect(getButton(residentPage, /AED 62,000.00/)).toHaveCount(2);
});

test('an expired visa disables Accept and links to Documents @tenancy', async ({ openApp }) => {
  const { resident, leaseId } = await createTenancy({ daysLeft: 60 });
  await runScenario('tenancy/create_offer', { leaseId });
  await runScenario('tenancy/expire_visa', { leaseId });
  const page = await openApp(resident, { path: `/leases/${leaseId}` });

  await pressButton(page, 'Renew');
  await expect(getButton(page, 'Accept offer')).toBeDisabled();
  await pressButton(page, 'Documents');

  await expect(page).toHaveURL(/\/documents$/);
});

test('a move-out goes from notice to settlement @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({ daysLeft: 30 });
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}` });

  await pressButton(residentPage, 'Plan a move-out');
  await pickDate(residentPage, 'Vacating date', getDateAhead(30));
  await fillField(residentPage, 'Refund IBAN', IBAN);
  await pressButton(residentPage, 'Give notice');
  await pressButton(residentPage, 'Done');
  await pressButton(residentPage, 'View your move-out');

  const staffPage = await openApp(staff, { path: '/staff/queue' });
  await pressButton(staffPage, /^Move-out on/);
  await pressButton(staffPage, 'Schedule');
  await pressButton(getSheet(staffPage), 'Confirm date');
  await expectText(residentPage, 'Date confirmed');

  await pressButton(staffPage, 'Add a deduction');
  await fillField(staffPage, 'What is it for?', 'Repainting');
  await fillField(staffPage, 'Amount (AED)', '500');
  await pressButton(getSheet(staffPage), 'Add');
  await pressButton(staffPage, 'Complete move-out');
  await pressButton(getSheet(staffPage), 'End lease and settle');

  await expectText(residentPage, "We'll refund AED 5,500.00");
  await expectText(residentPage, 'Repainting');
});

test('staff record the move-out of a lease in its last days @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({ daysLeft: 10 });
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}/move-out` });
  await expectText(residentPage, "Let's arrange this together");
  const staffPage = await openApp(staff, { path: `/staff/tenancies/${leaseId}/move-out` });

  await pickDate(staffPage, 'Vacating date', getDateAhead(10));
  await fillField(staffPage, 'Refund IBAN', IBAN);
  await pressButton(staffPage, 'Record move-out');

  await expect(getButton(staffPage, 'Complete move-out')).toBeEnabled();
  await expectText(residentPage, 'Date confirmed');
});
