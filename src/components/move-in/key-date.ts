import type { DateWindow, MoveRequest } from '@/api/generated';

/** Returns the date that staff confirmed, or else the one that the tenant asked for. */
export function getKeyDate({ scheduledDate, requestedDate }: MoveRequest): string {
  return scheduledDate ?? requestedDate;
}

/** Returns `preferredDate`, or the window's first day if `preferredDate` has passed. */
export function getDefaultKeyDate(preferredDate: string, { earliestDate }: DateWindow): string {
  return preferredDate < earliestDate ? earliestDate : preferredDate;
}
