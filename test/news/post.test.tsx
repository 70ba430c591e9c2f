import { Linking } from 'react-native';

import type { Announcement } from '@/api/generated';

import { buildEvent, buildNotice } from './builders';
import { api, buildErrorBody } from '../support/api';
import { pressControl, renderApp, screen } from '../support/render-app';

function openPost(post: Announcement) {
  api.onGet(`/announcements/${post.id}`).reply(200, post);
  return renderApp(`/news/${post.id}`);
}

test('Add to calendar opens the system dialog with the event', async () => {
  const { adapters } = await openPost(buildEvent());

  await pressControl('Add to calendar');

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Film night',
    notes: 'Bring a blanket.',
    location: 'Central lawn, Creek Residences',
    startDate: new Date('2027-01-15T15:30:00Z'),
    endDate: new Date('2027-01-15T18:00:00Z'),
  });
});

test('an event that has ended takes no RSVP', async () => {
  await openPost(
    buildEvent({ eventStart: '2027-01-10T19:00:00+04:00', eventEnd: '2027-01-10T20:00:00+04:00' }),
  );

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: "I'm going" })).toBeNull();
});

test('losing the last place says so', async () => {
  const message = 'Sorry, the last place has just been taken.';
  api.onPut('/announcements/event/rsvp').reply(409, buildErrorBody(message));
  await openPost(buildEvent({ capacity: 1, remainingCapacity: 1 }));

  await pressControl("I'm going");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a web address in a notice opens in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openPost(buildNotice({ body: 'Register at parking.ae/guests.' }));

  await pressControl('parking.ae/guests', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://parking.ae/guests');
});

test('an address that is not web or mail stays text', async () => {
  await openPost(buildNotice({ body: 'See file:///secrets.txt today' }));

  await screen.findByText(/secrets/);

  expect(screen.queryByRole('link')).toBeNull();
});
