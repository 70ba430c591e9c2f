import { test as base, expect, type Page, type WebSocket } from '@playwright/test';

import type { PushPermission } from '@/adapters/push-gateway';
import { typography } from '@/constants/theme';

import { APP_ORIGIN } from './origins';
import { createSession } from './server';

interface AppOptions {
  path?: string;
  /** With "granted", a push shows as a banner that covers the title bar for a few seconds. */
  pushPermission?: PushPermission;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a new phone, signed in as `subject`, or signed out for null. */
export type OpenApp = (subject: string | null, options?: AppOptions) => Promise<Page>;

export interface PhoneOptions {
  /** The phone's text size setting. */
  fontScale: number;
}

export const test = base.extend<PhoneOptions & { openApp: OpenApp }>({
  fontScale: [1, { option: true }],
  openApp: async ({ browser, fontScale }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await provide(async (subject, { path = '/', pushPermission = 'denied', prepare } = {}) => {
      const session = subject ? await createSession(subject) : null;
      const localStorage = [{ name: 'fake-push-permission', value: pushPermission as string }];
      if (session) localStorage.push({ name: 'session', value: JSON.stringify(session) });
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: APP_ORIGIN, localStorage }] },
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await applyPhoneInsets(page);
      if (fontScale !== 1) await applyFontScale(page, fontScale);
      await prepare?.(page);

      const readiness: Promise<unknown>[] = [];
      if (session?.user.hasProfile) readiness.push(waitForLiveConnection(page));
      if (session && pushPermission === 'granted') {
        readiness.push(page.waitForResponse('**/me/push-token'));
      }
      await Promise.all([page.goto(path), ...readiness]);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

async function applyPhoneInsets(page: Page) {
  const isSmallPhone = (page.viewportSize()?.height ?? 0) < 700;
  const insets = isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** A browser has no text size setting, so each size of the type scale is overridden. */
async function applyFontScale(page: Page, fontScale: number) {
  const rules = Object.values(typography).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"] { font-size: ${fontSize * fontScale}px !important; line-height: ${lineHeight * fontScale}px !important }`,
  );
  rules.push(`input, textarea { font-size: ${typography.body.fontSize * fontScale}px !important }`);
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, rules.join('\n'));
}

function waitForLiveConnection(page: Page): Promise<void> {
  return new Promise((resolve) =>
    page.on('websocket', (socket: WebSocket) => socket.once('framereceived', () => resolve())),
  );
}

export { expect };
