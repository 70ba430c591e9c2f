import { createEventInCalendarAsync } from 'expo-calendar/legacy';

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
    await createEventInCalendarAsync({ ...event, timeZone: TIME_ZONE });
  },
};
