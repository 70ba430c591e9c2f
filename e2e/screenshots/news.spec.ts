import { addDays, getToday } from '@/utils/dates';

import {
  chooseFiles,
  expectText,
  fillField,
  getImagePath,
  getSheet,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
  setOffline,
} from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

test('news feed @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/news' });
  await captureScreen(page, 'news-feed');
  await selectTab(page, 'Events');
  await captureScreen(page, 'news-events');
  await selectTab(page, 'Going');
  await captureScreen(page, 'news-going');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('karaoke');
  await expectText(page, 'No posts match');
  await captureScreen(page, 'news-no-match');
});

test('news feed states', async ({ openApp }) => {
  await captureDataStates(openApp, { name: 'news-feed', subject: 'layla', path: '/news' });
  const page = await openApp('hamad', { path: '/news', pushPermission: 'undetermined' });
  await captureScreen(page, 'news-feed-empty');
  await setOffline(page);
  await selectTab(page, 'Events');
  await captureScreen(page, 'news-feed-offline-no-cache');
});

test('posts @main', async ({ openApp }) => {
  const page = await openApp('sara', { path: '/news' });
  for (const [title, name] of [
    [/^Film night/, 'news-event-going'],
    [/^New visitor/, 'news-notice'],
    [/^Fire alarm/, 'news-notice-no-cover'],
    [/^Creekside/, 'news-event-cancelled'],
    [/^Neighbours' supper/, 'news-event-ended'],
  ] as const) {
    await pressButton(page, title);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('event states', async ({ openApp }) => {
  const { communityId, resident } = await createNeighbourhood();
  const event = await runScenario<{ id: string }>('news/create_event', {
    communityId,
    capacity: 60,
  });
  const path = `/news/${event.id}`;
  await captureDataStates(openApp, { name: 'news-event', subject: resident, path });
  const page = await openApp(resident, { path, pushPermission: 'granted' });
  await captureScreen(page, 'news-event');
  await pressButton(page, "I'm going");
  await expectText(page, "We'll remind you");
  await captureScreen(page, 'news-event-after-rsvp');
  await captureScreen(await openApp('layla', { path }), 'news-post-removed');
});

test('full event', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/news' });
  await pressButton(page, /^Kids' craft/);
  await captureScreen(page, 'news-event-full');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'photo-viewer');
});

test('staff news @main', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/staff/news' });
  await captureScreen(page, 'staff-news');
  await pressButton(page, /^Film night/);
  await captureScreen(page, 'staff-post');
  await pressButton(page, /^Who's going/);
  await captureScreen(page, 'staff-post-attendees');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit post');
  await captureScreen(page, 'staff-post-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Manage post');
  await captureScreen(page, 'staff-post-menu');
  await pressButton(page, 'Cancel event');
  await expectText(page, 'Cancel this event?');
  await captureScreen(page, 'staff-post-cancel');
});

test('staff news states', async ({ openApp }) => {
  const path = '/staff/news';
  await captureDataStates(openApp, { name: 'staff-news', subject: 'noura', path });
  const { staff } = await createNeighbourhood();
  await captureScreen(await openApp(staff, { path }), 'staff-news-empty');
});

test('staff composer @main', async ({ openApp }) => {
  const page = await openApp('noura', { path: '/staff/news/new' });
  await selectTab(page, 'Event');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'staff-compose-invalid');
  await pressButton(page, 'Add cover');
  await chooseFiles(page, 'Choose a photo', getImagePath('event-market'));
  await expectText(page, 'Change cover');
  await pressButton(page, /^Community, /);
  await selectOption(getSheet(page), 'Creek Residences');
  await fillField(page, 'Title', "Farmers' market");
  await pickDate(page, 'Starts', `${addDays(getToday(), 12)}T08:00`);
  await fillField(page, 'Where', 'Palm courtyard');
  await fillField(page, 'Details', 'Local dates, honey and greens from twelve UAE farms.');
  await captureScreen(page, 'staff-compose');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'staff-compose-preview');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Back');
  await expectText(page, 'Discard your changes?');
  await captureScreen(page, 'staff-compose-discard');
});
