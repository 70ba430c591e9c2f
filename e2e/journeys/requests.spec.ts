import type { Page } from '@playwright/test';

import {
  chooseFiles,
  expectText,
  fillField,
  getButton,
  getImagePath,
  getNotification,
  getSheet,
  pressButton,
  selectOption,
  selectTab,
  setOffline,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

const DESCRIPTION = 'The kitchen tap has been dripping since last night.';
const PHOTO_NAMES = ['kitchen-1', 'kitchen-2', 'bathroom-1', 'bedroom-1', 'bedroom-2', 'studio-1'];

async function fillRequest(page: Page, photoCount: number) {
  await selectOption(page, 'Plumbing');
  await fillField(page, 'Describe the problem', DESCRIPTION);
  await pressButton(page, 'Add photos');
  await chooseFiles(page, 'Choose photos', PHOTO_NAMES.slice(0, photoCount).map(getImagePath));
}

async function sendMessage(page: Page, text: string) {
  await fillField(page, 'Write a message', text);
  await pressButton(page, 'Send message');
}

function createTicket(options: { leaseId: string; status?: string }) {
  return runScenario<{ id: string; reference: number }>('tickets/create_ticket', options);
}

test('a request stops at 5 photos, and with 2 reaches staff @services @check-04', async ({
  openApp,
}) => {
  const { resident, staff } = await createNeighbourhood();
  const staffPage = await openApp(staff, { path: '/staff/tickets' });
  const page = await openApp(resident, { path: '/requests' });

  await pressButton(page, 'New request');
  await fillRequest(page, 6);
  await expectText(page, 'You can add up to 5 photos.');
  await expectText(page, '5 / 5');
  await expect(getButton(page, 'Add photos')).toBeHidden();

  for (const number of [5, 4, 3]) await pressButton(page, `Remove photo ${number}`);
  await pressButton(page, 'Send request');
  await expect(getButton(page, /^View photo/)).toHaveCount(2);
  await expect(getButton(staffPage, /^Plumbing, Layla Haddad · B-1204, Open/)).toBeVisible();
});

test('a resolved request pushes, and rating closes it @services @check-05', async ({ openApp }) => {
  const { leaseId, resident, staff } = await createNeighbourhood();
  const ticket = await createTicket({ leaseId });
  const page = await openApp(resident, { path: '/requests', pushPermission: 'granted' });
  const staffPage = await openApp(staff, { path: `/staff/tickets/${ticket.id}` });

  await pressButton(staffPage, 'Mark resolved');
  await pressButton(getSheet(staffPage), 'Mark resolved');
  await getNotification(page, new RegExp(`Request ${ticket.reference} is resolved`)).click();
  await selectOption(page, '4 stars');
  await pressButton(page, 'Send rating');

  await expectText(page, 'This request is closed.');
  await expect(staffPage.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
});

test('a request that is not fixed is reassigned and discussed live @services', async ({
  openApp,
}) => {
  const { leaseId, resident, staff } = await createNeighbourhood();
  const ticket = await createTicket({ leaseId, status: 'resolved' });
  const page = await openApp(resident, { path: `/requests/${ticket.id}` });
  const staffPage = await openApp(staff, { path: `/staff/tickets/${ticket.id}` });

  await pressButton(page, 'Not fixed');
  await fillField(page, "What's still wrong?", 'It started dripping again.');
  await pressButton(page, 'Reopen request');
  await expectText(staffPage, 'It started dripping again.');

  await pressButton(staffPage, /^Assign someone/);
  await selectOption(staffPage, 'Noura Rashid (you)');
  await sendMessage(staffPage, "I'll come at five.");
  await expectText(page, "I'll come at five.");
  await expect(getButton(page, /^Progress: Reopened, Assigned\./)).toBeVisible();
  await expect(getButton(page, 'Cancel request')).toBeHidden();
});

test('a draft written offline survives a restart and waits to be sent @services', async ({
  openApp,
}) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/requests' });
  await pressButton(page, 'New request');
  await expectText(page, 'What is it about?');

  await setOffline(page);
  await fillRequest(page, 1);
  await expectText(page, '1 / 5');
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await setOffline(page, false);
  await page.goto('/requests');
  await expectText(page, 'Nothing to fix');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send request');
  await expect(getButton(page, 'View photo 1')).toBeVisible();

  await pressButton(page, 'Back');
  await expectText(page, DESCRIPTION);
  await expect(getButton(page, 'Continue')).toBeHidden();
});

test('a resident with two homes reports one, then cancels @services', async ({ openApp }) => {
  const { leaseId, resident } = await createNeighbourhood();
  await runScenario('tickets/create_second_home', { leaseId });
  const page = await openApp(resident, { path: '/requests' });

  await pressButton(page, 'New request');
  await pressButton(page, /^Which home\?/);
  await selectOption(getSheet(page), /^G-118/);
  await selectOption(page, 'AC');
  await fillField(page, 'Describe the problem', 'The AC blows warm air.');
  await pressButton(page, 'Send request');
  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Yes, cancel it');
  await expectText(page, 'This request is cancelled.');

  await pressButton(page, 'Back');
  await selectTab(page, 'Past');
  await expect(getButton(page, /^AC, Request \d+ · G-118, Cancelled/)).toBeVisible();
});

test("a prospect's enquiry is answered, read and closed @services", async ({ openApp }) => {
  const { communityId, prospect, staff } = await createNeighbourhood();
  const staffPage = await openApp(staff, { path: '/staff/enquiries' });
  const page = await openApp(prospect, { path: `/enquiries/new?communityId=${communityId}` });

  await fillField(page, 'Subject', 'Are dogs allowed?');
  await fillField(page, 'Message', 'We have a small, quiet dog.');
  await pressButton(page, 'Send enquiry');
  await expect(getButton(page, 'Close enquiry')).toBeVisible();
  await page.goto('/enquiries');

  await pressButton(staffPage, /^Are dogs allowed\?/);
  await sendMessage(staffPage, 'Dogs are welcome.');
  await pressButton(page, /^Are dogs allowed\?.*Answered, Unread$/);
  await expectText(page, 'Dogs are welcome.');

  await pressButton(page, 'Close enquiry');
  await pressButton(getSheet(page), 'Close enquiry');
  await expectText(staffPage, 'This enquiry is closed.');
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Are dogs allowed\?.*Closed$/)).toBeVisible();
});
