import { buildEvent, buildNotice } from './builders';
import { buildHome } from '../home/builders';
import { api, buildPage } from '../support/api';
import { advanceTime, pressControl, renderApp, screen, setOffline } from '../support/render-app';
import { PROSPECT } from '../support/users';

test('an event shows its start in Dubai time', async () => {
  api.onGet('/announcements').reply(200, buildPage([buildEvent()]));

  await renderApp('/news');

  expect(await screen.findByText('Fri 7:30 pm · Central lawn')).toBeOnTheScreen();
});

test('an unread post is announced as unread', async () => {
  api.onGet('/announcements').reply(200, buildPage([buildNotice({ isUnread: true })]));

  await renderApp('/news');

  expect(await screen.findByRole('button', { name: /parking.*Unread$/ })).toBeOnTheScreen();
});

test('a server error offers a retry that loads the feed', async () => {
  api.onGet('/announcements').reply(500);
  await renderApp('/news');
  await advanceTime(2_000);
  api.onGet('/announcements').reply(200, buildPage([buildNotice()]));

  await pressControl('Try again');

  expect(await screen.findByText('New visitor parking bays')).toBeOnTheScreen();
});

test('offline, the feed stays readable and says how old it is', async () => {
  api.onGet('/announcements').reply(200, buildPage([buildNotice()]));
  await renderApp('/news');
  await screen.findByText('New visitor parking bays');

  await setOffline();

  expect(screen.getByText(/Last updated 12:00 pm/)).toBeOnTheScreen();
  expect(screen.getByText('New visitor parking bays')).toBeOnTheScreen();
});

test('a post opened from the feed shows before its response arrives', async () => {
  api.onGet('/announcements').reply(200, buildPage([buildEvent()]));
  api.onGet('/announcements/event').reply(() => new Promise(() => undefined));
  await renderApp('/news');

  await pressControl(/^Film night/);

  expect(screen.getByText('Bring a blanket.')).toBeOnTheScreen();
});

test('a user with no lease is offered a home', async () => {
  api.onGet('/home').reply(200, buildHome({ leaseCards: [] }));
  api.onGet('/announcements').reply(200, buildPage([]));

  await renderApp('/news', { user: PROSPECT });

  expect(await screen.findByText(/once your application is approved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find a home' })).toBeOnTheScreen();
});

test('a post opened from Home shows before its response arrives', async () => {
  api.onGet('/home').reply(200, buildHome({ announcements: [buildEvent()] }));
  api.onGet('/announcements/event').reply(() => new Promise(() => undefined));
  await renderApp('/');

  await pressControl(/^Film night/);

  expect(screen.getByText('Bring a blanket.')).toBeOnTheScreen();
});
