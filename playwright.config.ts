import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './e2e/support/fixtures';
import { APP_ORIGIN } from './e2e/support/origins';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/wait-for-api.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from Dubai, so that a date that passes through the phone's zone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'journeys', testMatch: 'journeys/*.spec.ts' },
    { name: 'phone', testMatch: 'screenshots/*.spec.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'small-phone',
      testMatch: 'screenshots/*.spec.ts',
      grep: /@main/,
      use: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
    },
    {
      name: 'large-text',
      testMatch: 'screenshots/*.spec.ts',
      grep: /@main/,
      use: { fontScale: 1.3, deviceScaleFactor: 2 },
    },
    { name: 'bench', testMatch: 'bench/*.spec.ts', workers: 1, timeout: 600_000 },
  ],
  webServer: {
    command: 'npm run e2e:serve',
    url: APP_ORIGIN,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
