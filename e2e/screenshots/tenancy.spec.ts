import type { Page } from '@playwright/test';

import {
  expectText,
  fillField,
  getSheet,
  pickDate,
  pressButton,
  selectOption,
} from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { runScenario } from '../support/server';
import { createTenancy, getDateAhead, IBAN } from '../support/tenancy';

type Created = { id: string };

const LARGE_TENANCY = {
  annualRent: 1_250_000_00,
  residentName: 'عبد الرحمن بن محمد بن راشد المنصوري',
};

function openFirstLease(page: Page) {
  return page
    .getByRole('button', { name: /^[A-Z]-\d+, / })
    .first()
    .click();
}

test('lease and renewal @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/leases' });
  await openFirstLease(page);
  await captureScreen(page, 'lease-offer');
  await pressButton(page, 'Decline');
  await captureScreen(page, 'lease-decline-sheet');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Renew');
  await captureScreen(page, 'renew-form');
});

test('leases of the demo accounts', async ({ openApp }) => {
  for (const [subject, name] of [
    ['arjun', 'lease-applied'],
    ['maya', 'lease-approved'],
    ['sara', 'lease-mid-term'],
    ['james', 'lease-past-end-date'],
    ['ana', 'lease-moving-out'],
  ] as const) {
    const page = await openApp(subject, { path: '/leases' });
    await openFirstLease(page);
    await captureScreen(page, name);
  }
  await captureScreen(await openApp('hamad', { path: '/leases' }), 'leases-empty');
});

test('past leases', async ({ openApp }) => {
  const { resident, leaseId } = await createTenancy({ daysLeft: 200, paidInstalmentCount: 1 });
  await runScenario('tenancy/create_past_leases', { leaseId });
  const page = await openApp(resident, { path: '/leases' });
  await captureScreen(page, 'leases-list');
  await pressButton(page, /, Ended, /);
  await captureScreen(page, 'lease-renewed');
  await pressButton(page, 'Back');
  await pressButton(page, /, Not approved, /);
  await captureScreen(page, 'lease-rejected');
});

test('a renewal from both sides @main', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({
    ...LARGE_TENANCY,
    daysLeft: 80,
    paidInstalmentCount: 3,
  });
  const page = await openApp(resident, { path: `/leases/${leaseId}/renew` });
  await captureScreen(page, 'renew-no-offer');
  await pressButton(page, 'View your lease');

  const staffPage = await openApp(staff, { path: `/staff/renewal-offers/${leaseId}` });
  await pressButton(staffPage, 'Send offer');
  await captureScreen(staffPage, 'staff-offer-invalid');
  await selectOption(staffPage, '+3%');
  await captureScreen(staffPage, 'staff-offer');
  await pressButton(staffPage, 'Send offer');

  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline offer');
  await captureScreen(page, 'lease-offer-declined');
  await pressButton(page, 'Renew');
  await pressButton(page, 'Accept offer');
  await expectText(page, "We'll review your renewal");
  await captureScreen(page, 'renew-done');
  await pressButton(page, 'Done');
  await captureScreen(page, 'lease-renewing');
  await pressButton(page, 'New lease');
  await captureScreen(page, 'lease-upcoming-renewal');
  await pressButton(page, 'Back');

  await staffPage.goto(`/staff/renewal-offers/${leaseId}`);
  await pressButton(staffPage, 'View the renewal');
  await captureScreen(staffPage, 'staff-renewal');
  await pressButton(staffPage, 'Reject');
  await fillField(staffPage, 'Reason', 'Please clear the overdue rent first.');
  await captureScreen(staffPage, 'staff-renewal-reject-sheet');
  await pressButton(staffPage, 'Reject renewal');
  await expectText(page, 'Renewal not approved');
  await captureScreen(page, 'lease-renewal-rejected');
});

test('renewal with an expired visa', async ({ openApp }) => {
  const { resident, leaseId } = await createTenancy({ daysLeft: 60 });
  await runScenario('tenancy/create_offer', { leaseId });
  await runScenario('tenancy/expire_visa', { leaseId });
  const page = await openApp(resident, { path: `/leases/${leaseId}/renew` });
  await captureScreen(page, 'renew-blocked');
});

test('a move-out from both sides @main', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({
    ...LARGE_TENANCY,
    daysLeft: 120,
    paidInstalmentCount: 2,
  });
  const page = await openApp(resident, { path: `/leases/${leaseId}/move-out` });
  await captureScreen(page, 'move-out-form');
  await pickDate(page, 'Vacating date', getDateAhead(10));
  await fillField(page, 'Refund IBAN', 'AE070331234567890123465');
  await pressButton(page, 'Give notice');
  await captureScreen(page, 'move-out-invalid');
  await pickDate(page, 'Vacating date', getDateAhead(45));
  await fillField(page, 'Refund IBAN', IBAN);
  await pressButton(page, 'Give notice');
  await expectText(page, 'We have your notice');
  await captureScreen(page, 'move-out-done');
  await pressButton(page, 'Done');
  await pressButton(page, 'View your move-out');
  await captureScreen(page, 'move-out-submitted');

  const staffPage = await openApp(staff, { path: `/staff/tenancies/${leaseId}/move-out` });
  await pressButton(staffPage, 'View the move-out');
  await expectText(staffPage, 'Rent paid');
  await captureScreen(staffPage, 'staff-move-out-submitted');
  await pressButton(staffPage, 'Schedule');
  await captureScreen(staffPage, 'staff-move-out-schedule-sheet');
  await pressButton(staffPage, 'Confirm date');
  await expectText(page, 'Date confirmed');
  await captureScreen(page, 'move-out-scheduled');

  await pressButton(staffPage, 'Add a deduction');
  await fillField(staffPage, 'What is it for?', 'Repainting the living room and hallway');
  await fillField(staffPage, 'Amount (AED)', '1,850');
  await captureScreen(staffPage, 'staff-move-out-deduction-sheet');
  await pressButton(getSheet(staffPage), 'Add');
  await captureScreen(staffPage, 'staff-move-out-scheduled');
  await pressButton(staffPage, 'Complete move-out');
  await captureScreen(staffPage, 'staff-move-out-complete-sheet');
  await pressButton(staffPage, 'End lease and settle');
  await expectText(page, 'left to pay');
  await captureScreen(staffPage, 'staff-move-out-completed');
  await captureScreen(page, 'move-out-settlement-due');
});

test('settlement @main', async ({ openApp }) => {
  const page = await openApp('daniel', { path: '/leases' });
  await openFirstLease(page);
  await captureScreen(page, 'lease-moved-out');
  await pressButton(page, 'View your settlement');
  await captureScreen(page, 'move-out-settlement-refund');
});

test('move-out in the last 29 days', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({ daysLeft: 12 });
  const page = await openApp(resident, { path: `/leases/${leaseId}/move-out` });
  await captureScreen(page, 'move-out-too-late');
  const staffPage = await openApp(staff, { path: `/staff/tenancies/${leaseId}/move-out` });
  await captureScreen(staffPage, 'staff-record-move-out');
});

test('lease data states', async ({ openApp }) => {
  const { resident: subject, leaseId } = await createTenancy({ daysLeft: 80 });
  await runScenario('tenancy/create_offer', { leaseId });
  const path = `/leases/${leaseId}`;
  await captureDataStates(openApp, { name: 'leases', subject, path: '/leases' });
  await captureDataStates(openApp, { name: 'lease', subject, path });
  await captureDataStates(openApp, { name: 'renew', subject, path: `${path}/renew` });
  await captureDataStates(openApp, { name: 'move-out', subject, path: `${path}/move-out` });
});

test('staff renewal data states', async ({ openApp }) => {
  const { staff: subject, leaseId } = await createTenancy({ daysLeft: 80 });
  const offerPath = `/staff/renewal-offers/${leaseId}`;
  await captureDataStates(openApp, { name: 'staff-offer', subject, path: offerPath });
  const { id } = await runScenario<Created>('tenancy/create_renewal', { leaseId });
  await captureDataStates(openApp, {
    name: 'staff-renewal',
    subject,
    path: `/staff/renewals/${id}`,
  });
});

test('staff move-out data states', async ({ openApp }) => {
  const { staff: subject, leaseId } = await createTenancy({ daysLeft: 80 });
  const recordPath = `/staff/tenancies/${leaseId}/move-out`;
  await captureDataStates(openApp, { name: 'staff-record-move-out', subject, path: recordPath });
  const { id } = await runScenario<Created>('tenancy/create_move_out', { leaseId });
  const path = `/staff/move-outs/${id}`;
  await captureDataStates(openApp, { name: 'staff-move-out', subject, path });
});
