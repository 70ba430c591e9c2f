import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from '@/adapters/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Film night',
  notes: '',
  location: 'Central lawn',
  startDate: new Date('2027-01-15T15:30Z'),
  endDate: new Date('2027-01-15T18:00Z'),
};

function setSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test('the dialog gets the event in the Dubai time zone', async () => {
  await calendar.addEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ ...EVENT, timeZone: 'Asia/Dubai' });
});

test('permission is requested on iOS 16 and not on Android', async () => {
  setSystemVersion('16.4');

  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('permission is not requested from iOS 17', async () => {
  setSystemVersion('17.0');

  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('a refusal by the system rejects', async () => {
  jest.mocked(createEventInCalendarAsync).mockRejectedValueOnce(new Error('Missing permission'));

  await expect(calendar.addEvent(EVENT)).rejects.toThrow('Missing permission');
});
