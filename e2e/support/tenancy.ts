import moment from 'moment';

import { runScenario } from './server';

export const IBAN = 'ae07 0331 2345 6789 0123 456';

interface TenancyOptions {
  daysLeft: number;
  annualRent?: number;
  paidInstalmentCount?: number;
  residentName?: string;
}

export function createTenancy(options: TenancyOptions) {
  return runScenario<{ leaseId: string; resident: string; staff: string }>(
    'tenancy/create_tenancy',
    options,
  );
}

/** Returns the date `dayCount` days from today in Dubai. */
export function getDateAhead(dayCount: number): string {
  return moment().utcOffset('+04:00').add(dayCount, 'days').format('YYYY-MM-DD');
}
