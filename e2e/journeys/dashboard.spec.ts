import {
  expectText,
  fillField,
  getButton,
  getSheet,
  getText,
  pressButton,
} from '../support/actions';
import { runLeaseScenario } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

test('the Queue and Home follow each other live @tenancy', async ({ openApp }) => {
  const { communityId, staff } = await createNeighbourhood();
  const { subject } = await runLeaseScenario('create_application', communityId);
  const queue = await openApp(staff);
  const home = await openApp(subject);
  await expectText(queue, '1 waiting for you');
  await expectText(home, 'Application under review');

  await pressButton(home, 'Withdraw application');
  await pressButton(getSheet(home), 'Withdraw application');

  await expectText(home, 'No home with us yet');
  await expectText(queue, "You're all caught up");
});

test('the second of two staff deciding one application is told @tenancy', async ({ openApp }) => {
  const { communityId, staff } = await createNeighbourhood();
  const colleague = await runScenario<{ subject: string }>('dashboard/create_colleague', {
    communityId,
  });
  await runLeaseScenario('create_application', communityId);
  const first = await openApp(staff);
  const second = await openApp(colleague.subject);
  await pressButton(second, 'Reject');
  await fillField(second, 'Reason', 'The start date is too late.');

  await pressButton(first, 'Approve');
  await pressButton(first, 'Approve application');
  await expectText(first, 'Application approved');
  await pressButton(second, 'Reject application');

  await expectText(second, 'Noura Rashid already approved this');
  await expectText(second, "You're all caught up");
});

test('staff find a tenancy by mobile, add a fee and void it @tenancy', async ({ openApp }) => {
  const { resident, staff } = await createNeighbourhood();
  const home = await openApp(resident);
  const page = await openApp(staff);
  await pressButton(page, 'Find a tenancy');
  await page.getByRole('searchbox').fill('050 123 4567');
  await pressButton(page, /^Layla Haddad/);

  await pressButton(page, 'Add a fee');
  await fillField(page, 'What is it for?', 'Second parking bay');
  await fillField(page, 'Amount (AED)', '1,200.50');
  await pressButton(page, 'Add fee');
  await expectText(home, 'AED 1,200.50');

  await pressButton(page, /^Second parking bay/);
  await fillField(page, 'Reason', 'Added to the wrong home');
  await pressButton(page, 'Void charge');
  await expectText(page, 'Second parking bay · Voided');
  await expect(getText(home, 'AED 1,200.50')).toBeHidden();
});

test('staff cancel an approved lease, and Home says why @tenancy', async ({ openApp }) => {
  const { communityId, staff } = await createNeighbourhood();
  const { leaseId, subject } = await runLeaseScenario('create_approved_lease', communityId);
  const home = await openApp(subject);
  await expect(getButton(home, 'Pay AED 6,000.00')).toBeVisible();
  const page = await openApp(staff, { path: `/staff/tenancies/${leaseId}` });

  await pressButton(page, 'Cancel the lease');
  await fillField(page, 'Reason', 'The unit needs repairs.');
  await pressButton(page, 'Cancel lease');

  await expectText(home, 'Your application was cancelled');
  await expectText(home, 'The unit needs repairs.');
});
