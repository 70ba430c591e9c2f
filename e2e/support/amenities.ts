import type { Page } from '@playwright/test';
import moment from 'moment';

import { selectOption } from './actions';
import { createNeighbourhood, runScenario } from './server';

/** Creates a neighbourhood with a padel court for one, whose slots start at 6, 8, 10 am and so on. */
export async function createNeighbourhoodWithCourt(amenityFields: object = {}) {
  const neighbourhood = await createNeighbourhood();
  const { id: amenityId } = await runScenario<{ id: string }>('amenities/create_amenity', {
    communityId: neighbourhood.communityId,
    ...amenityFields,
  });
  return { ...neighbourhood, amenityId };
}

/** Books 6 pm. */
export function createEveningBooking(amenityId: string, subject: string, daysAhead: number) {
  return runScenario('amenities/create_booking', { amenityId, subject, daysAhead, hour: 18 });
}

export function formatDayAhead(daysAhead: number, format = 'YYYY-MM-DD'): string {
  return moment().utcOffset('+04:00').add(daysAhead, 'days').format(format);
}

export function selectDay(page: Page, daysAhead: number) {
  return selectOption(page, new RegExp(`^${formatDayAhead(daysAhead, 'ddd D MMM')}`));
}
