import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addDays, getToday } from '@/utils/dates';

import {
  chooseFiles,
  expectText,
  fillField,
  getButton,
  getImagePath,
  getNotification,
  getText,
  pickDate,
  pressButton,
  selectTab,
  setOffline,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

function createEvent(communityId: string, fields?: object) {
  return runScenario<{ id: string }>('news/create_event', { communityId, ...fields });
}

async function publishNotice(staffPage: Page, title: string) {
  await fillField(staffPage, 'Title', title);
  await fillField(staffPage, 'Details', 'From ten until noon.');
  await pressButton(staffPage, 'Publish');
  await expectText(staffPage, 'Published');
}

test('a published event appears live, with notifications denied @news', async ({ openApp }) => {
  const { resident, staff } = await createNeighbourhood();
  const residentPage = await openApp(resident, { path: '/news' });
  const staffPage = await openApp(staff, { path: '/staff/news' });

  await pressButton(staffPage, 'New post');
  await selectTab(staffPage, 'Event');
  await pressButton(staffPage, 'Add cover');
  await chooseFiles(staffPage, 'Choose a photo', getImagePath('event-market'));
  await expectText(staffPage, 'Change cover');
  await pickDate(staffPage, 'Starts', `${addDays(getToday(), 3)}T08:00`);
  await fillField(staffPage, 'Where', 'Palm courtyard');
  await publishNotice(staffPage, "Farmers' market");

  await expect(getButton(residentPage, /^Farmers' market, .*8:00 am.*Unread$/)).toBeVisible();
});

test('a tap on the push opens the post @news', async ({ openApp }) => {
  const { resident, staff } = await createNeighbourhood();
  const residentPage = await openApp(resident, { pushPermission: 'granted' });
  await publishNotice(await openApp(staff, { path: '/staff/news/new' }), 'Water off');

  await getNotification(residentPage, 'Water off').click();

  await expect(residentPage.getByRole('heading', { name: 'Water off' })).toBeVisible();
});

test('reading a post clears its mark and counts for staff @news', async ({ openApp }) => {
  const { communityId, resident, staff } = await createNeighbourhood();
  await createEvent(communityId);
  const page = await openApp(resident, { path: '/news' });

  await pressButton(page, /^Film night.*Unread$/);
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Film night.*Central lawn$/)).toBeVisible();
  await expectText(await openApp(staff, { path: '/staff/news' }), 'Read by 1');
});

test('the last place is taken, withdrawn and free again @news', async ({ openApp }) => {
  const { communityId, resident, neighbour } = await createNeighbourhood();
  const path = `/news/${(await createEvent(communityId, { capacity: 1 })).id}`;
  const page = await openApp(resident, { path });

  await pressButton(page, "I'm going");
  await expectText(page, "You're going");
  const neighbourPage = await openApp(neighbour, { path });
  await expect(getButton(neighbourPage, 'This event is full')).toBeDisabled();
  await page.keyboard.press('Escape');
  await pressButton(page, "I can't go");

  await expectText(page, '1 place left');
});

test('sharing hands over the calendar file @news', async ({ openApp }) => {
  const { communityId, resident } = await createNeighbourhood();
  const event = await createEvent(communityId, { title: 'Iftar, BBQ; pool' });
  const page = await openApp(resident, { path: `/news/${event.id}` });

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);

  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Iftar\\, BBQ\\; pool');
});

test('an open event shows its cancellation and then its removal @news', async ({ openApp }) => {
  const { communityId, resident, staff } = await createNeighbourhood();
  const { id } = await createEvent(communityId);
  const residentPage = await openApp(resident, { path: `/news/${id}` });
  const staffPage = await openApp(staff, { path: `/staff/news/${id}` });

  await pressButton(staffPage, 'Manage post');
  await pressButton(staffPage, 'Cancel event');
  await pressButton(staffPage, 'Yes, cancel it');
  await expectText(residentPage, 'This event has been cancelled');
  await pressButton(staffPage, 'Manage post');
  await pressButton(staffPage, 'Delete post');
  await pressButton(staffPage, 'Yes, delete it');

  await expectText(residentPage, 'This post has been removed');
});

test('an edit reaches the feed @news', async ({ openApp }) => {
  const { communityId, resident, staff } = await createNeighbourhood();
  const { id } = await createEvent(communityId);
  const residentPage = await openApp(resident, { path: '/news' });
  const staffPage = await openApp(staff, { path: `/staff/news/${id}` });

  await pressButton(staffPage, 'Edit post');
  await fillField(staffPage, 'Where', 'Majlis hall');
  await pressButton(staffPage, 'Save changes');

  await expectText(residentPage, 'Majlis hall');
});

test('search finds a post beyond the first page @news', async ({ openApp }) => {
  const { communityId, resident } = await createNeighbourhood();
  await runScenario('news/create_notices', { communityId, count: 45 });
  const page = await openApp(resident, { path: '/news' });

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(' notice 44 ');

  await expect(getButton(page, /^Notice \d+/)).toHaveText([/Notice 44/]);
});

test('a long feed keeps a bounded number of rows mounted @news', async ({ openApp }) => {
  const { communityId, resident } = await createNeighbourhood();
  await runScenario('news/create_notices', { communityId, count: 1_000 });
  const page = await openApp(resident, { path: '/news' });
  await getButton(page, /^Notice 2,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await getButton(page, /^Notice [1-9]\d\d,/).count()).toBeGreaterThan(30);
  }).toPass({ intervals: [150], timeout: 60_000 });

  expect(await getButton(page, /^Notice \d+/).count()).toBeLessThan(80);
});

test('after a restart with no server, the saved feed is readable @news', async ({ openApp }) => {
  const { communityId, resident } = await createNeighbourhood();
  await createEvent(communityId);
  const page = await openApp(resident, { path: '/news' });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Film night'));

  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await pressButton(page, /^Film night/);
  await setOffline(page);

  await expect(getText(page, 'Bring a blanket')).toBeVisible();
  await expect(getButton(page, "I'm going")).toBeDisabled();
});
