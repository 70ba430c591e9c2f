import type { Page } from '@playwright/test';

import { expectText, getSheet, pressButton, selectOption } from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { runLeaseScenario } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood } from '../support/server';

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5_000);
}

for (const [subject, name] of [
  ['layla', 'home-resident'],
  ['hamad', 'home-empty'],
  ['arjun', 'home-under-review'],
  ['maya', 'home-moving-in'],
] as const) {
  test(`${name} @main`, async ({ openApp }) => {
    await captureScreen(await openApp(subject), name);
  });
}

test('home in later stages', async ({ openApp }) => {
  for (const [subject, name] of [
    ['tom', 'home-keys-next'],
    ['ana', 'home-moving-out'],
    ['james', 'home-past-end-date'],
    ['daniel', 'home-moved-out'],
  ] as const) {
    await captureScreen(await openApp(subject), name);
  }
});

test('home after an application ends', async ({ openApp }) => {
  const { communityId } = await createNeighbourhood();
  const rejected = await runLeaseScenario('create_rejected_application', communityId);
  await captureScreen(await openApp(rejected.subject), 'home-rejected');
  const expired = await runLeaseScenario('create_expired_application', communityId);
  await captureScreen(await openApp(expired.subject), 'home-expired');
});

test('two homes, a long name and a large amount @main', async ({ openApp }) => {
  const { communityId, staff } = await createNeighbourhood();
  const { subject, leaseId } = await runLeaseScenario('create_two_home_resident', communityId);
  await captureScreen(await openApp(subject), 'home-two-leases');
  const page = await openApp(staff);
  await captureScreen(page, 'queue-long-name');
  await page.goto(`/staff/tenancies/${leaseId}`);
  await expectText(page, 'Charges');
  await captureScreen(page, 'tenancy-long-name');
});

test('home states', async ({ openApp }) => {
  await captureDataStates(openApp, { name: 'home', subject: 'layla', path: '/' });
});

test('queue @main', async ({ openApp }) => {
  const page = await openApp('noura');
  await expectText(page, 'of 3 docs');
  await captureScreen(page, 'queue');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'queue-approve');
  await pressButton(page, 'Go back');
  await selectOption(page, /^Documents/);
  await captureScreen(page, 'queue-documents');
  await pressButton(page, /^Community, /);
  await captureScreen(page, 'queue-communities');
});

test('queue states', async ({ openApp }) => {
  await captureDataStates(openApp, { name: 'queue', subject: 'noura', path: '/staff/queue' });
  const { staff } = await createNeighbourhood();
  await captureScreen(await openApp(staff), 'queue-empty');
});

test('tenancy search and detail @main', async ({ openApp }) => {
  const page = await openApp('noura', { path: '/staff/tenancies' });
  await captureScreen(page, 'tenancy-search-start');
  await page.getByRole('searchbox').fill('zzz');
  await expectText(page, 'No tenancies match');
  await captureScreen(page, 'tenancy-search-no-match');
  await page.getByRole('searchbox').fill('la');
  await expectText(page, 'Layla Haddad');
  await captureScreen(page, 'tenancy-search');
  await pressButton(page, /^Layla Haddad/);
  await captureScreen(page, 'tenancy');
  await scrollToEnd(page);
  await captureScreen(page, 'tenancy-history');
  await pressButton(page, /^Rent · 4 of 4/);
  await captureScreen(page, 'tenancy-void-charge');
  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toBeHidden();
  await pressButton(page, 'Add a fee');
  await captureScreen(page, 'tenancy-add-fee');
  await pressButton(page, 'Add fee');
  await captureScreen(page, 'tenancy-add-fee-invalid');
});

test('tenancy states', async ({ openApp }) => {
  const { communityId, staff } = await createNeighbourhood();
  const { leaseId } = await runLeaseScenario('create_approved_lease', communityId);
  const path = `/staff/tenancies/${leaseId}`;
  await captureDataStates(openApp, { name: 'tenancy', subject: staff, path });

  const page = await openApp('noura');
  await pressButton(page, /^Lease past its end date/);
  await captureScreen(page, 'tenancy-past-end-date');
});
