import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { TIME_ZONE } from '@/utils/dates';

export interface CalendarEvent {
  title: string;
  notes: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event dialog, filled in with `event`. */
  addEvent(event: CalendarEvent): Promise<void>;
}

export const calendar: Calendar = {
  async addEvent(event) {
    // Only iOS 16 needs a permission for the dialog, which rejects if it was denied.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({ ...event, timeZone: TIME_ZONE });
  },
};
