import type { Page } from '@playwright/test';

import { getSheet, pressButton, selectOption } from './actions';
import { runScenario } from './server';

const FRAME_DURATION_MS = 16;

export interface Listings {
  communityName: string;
  unitId: string;
  prospect: string;
  otherProspect: string;
  staff: string;
}

interface ListingOptions {
  annualRent?: number;
  maxInstalments?: number;
  prospectName?: string;
}

export function createListings(options?: ListingOptions) {
  return runScenario<Listings>('renting/create_listings', options);
}

export function createApplication({ unitId, prospect }: Listings) {
  return runScenario<{ leaseId: string }>('renting/create_application', { unitId, prospect });
}

export function createApprovedLease({ unitId, prospect }: Listings, isDepositPaid = false) {
  return runScenario<{ leaseId: string }>('renting/create_approved_lease', {
    unitId,
    prospect,
    isDepositPaid,
  });
}

export function createMoveIn(leaseId: string) {
  return runScenario<{ moveInId: string }>('renting/create_move_in', { leaseId });
}

export async function filterByCommunity(page: Page, communityName: string) {
  await pressButton(page, /^Community, /);
  await selectOption(getSheet(page), communityName);
}

export async function requestMoveIn(page: Page) {
  await page.getByRole('checkbox', { name: /electricity and water/ }).click();
  await page.getByRole('checkbox', { name: /signed the contract/ }).click();
  await pressButton(page, 'Request move-in');
}

/** Sends touch events with fixed timestamps, so the swipe's velocity is independent of CPU load. */
export async function swipeLeft(page: Page, { y }: { y: number }) {
  const session = await page.context().newCDPSession(page);
  const events = [
    { type: 'touchStart', touchPoints: [{ x: 310, y }] } as const,
    ...[280, 240, 200, 160, 120, 80, 40].map(
      (x) => ({ type: 'touchMove', touchPoints: [{ x, y }] }) as const,
    ),
    { type: 'touchEnd', touchPoints: [] } as const,
  ];
  const startTimeMs = Date.now();
  for (const [index, { type, touchPoints }] of events.entries()) {
    const timestamp = (startTimeMs + index * FRAME_DURATION_MS) / 1000;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...touchPoints],
      timestamp,
    });
    // The browser merges the moves of one frame, and a single move only activates the pan.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
