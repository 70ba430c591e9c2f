import {
  expectText,
  fillField,
  getButton,
  getSheet,
  pickDate,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { runScenario } from '../support/server';
import { createTenancy, getDateAhead } from '../support/tenancy';

async function createMoveOut(scenario: 'create_move_out' | 'create_scheduled_move_out') {
  const tenancy = await createTenancy({ daysLeft: 200 });
  const { id } = await runScenario<{ id: string }>(`tenancy/${scenario}`, {
    leaseId: tenancy.leaseId,
  });
  return { ...tenancy, staffPath: `/staff/move-outs/${id}` };
}

test('a revised offer replaces the rent that the resident sees @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId } = await createTenancy({ daysLeft: 60 });
  await runScenario('tenancy/create_offer', { leaseId });
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}` });
  const staffPage = await openApp(staff, { path: `/staff/tenancies/${leaseId}` });

  await pressButton(staffPage, /^Renewal offer, Sent at AED 124,000/);
  await fillField(staffPage, "Next year's rent (AED)", '121,200');
  await pressButton(staffPage, 'Send new offer');

  await expectText(staffPage, 'Sent at AED 121,200 a year');
  await expectText(residentPage, '1% more than this year');
});

test('a withdrawn renewal leaves its offer open @tenancy', async ({ openApp }) => {
  const { resident, leaseId } = await createTenancy({ daysLeft: 60 });
  await runScenario('tenancy/create_renewal', { leaseId });
  const page = await openApp(resident, { path: `/leases/${leaseId}` });

  await pressButton(page, 'Withdraw');
  await pressButton(getSheet(page), 'Withdraw renewal');
  await pressButton(page, 'Renew');

  await expect(getButton(page, 'Accept offer')).toBeEnabled();
});

test('a withdrawn notice returns the resident to their lease @tenancy', async ({ openApp }) => {
  const { resident, leaseId } = await createMoveOut('create_move_out');
  const page = await openApp(resident, { path: `/leases/${leaseId}` });

  await pressButton(page, 'View your move-out');
  await pressButton(page, 'Withdraw your notice');
  await pressButton(getSheet(page), 'Withdraw notice');

  await expectText(page, '200 days left');
});

test('a rejected move-out shows the resident its reason @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId, staffPath } = await createMoveOut('create_move_out');
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}` });
  const staffPage = await openApp(staff, { path: staffPath });

  await pressButton(staffPage, 'Reject');
  await fillField(staffPage, 'Reason', 'The account is in another name.');
  await pressButton(getSheet(staffPage), 'Reject move-out');

  await expect(getButton(staffPage, 'Open tenancy')).toBeVisible();
  await expectText(residentPage, 'The account is in another name.');
});

test('a rescheduled move-out shows the resident both dates @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId, staffPath } = await createMoveOut('create_scheduled_move_out');
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}/move-out` });
  const staffPage = await openApp(staff, { path: staffPath });

  await pressButton(staffPage, 'More actions');
  await pressButton(getSheet(staffPage), 'Change the date');
  await pickDate(staffPage, 'Vacating date', getDateAhead(45));
  await pressButton(staffPage, 'Confirm date');

  await expectText(residentPage, 'First asked for');
});

test('a cancelled move-out shows the resident its reason @tenancy', async ({ openApp }) => {
  const { resident, staff, leaseId, staffPath } = await createMoveOut('create_scheduled_move_out');
  const residentPage = await openApp(resident, { path: `/leases/${leaseId}` });
  const staffPage = await openApp(staff, { path: staffPath });

  await pressButton(staffPage, 'More actions');
  await pressButton(getSheet(staffPage), 'Cancel the move-out');
  await fillField(staffPage, 'Reason', 'You told us that you are staying.');
  await pressButton(getSheet(staffPage), 'Cancel move-out');

  await expectText(residentPage, 'You told us that you are staying.');
});
