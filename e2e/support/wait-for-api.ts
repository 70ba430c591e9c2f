import { expect } from '@playwright/test';

import { API_ORIGIN } from './origins';

/** Playwright waits for the app's address only, and the API starts beside it. */
export default async function waitForApi() {
  await expect(async () => {
    expect((await fetch(`${API_ORIGIN}/health/api`)).status).toBe(200);
  }).toPass({ timeout: 60_000 });
}
