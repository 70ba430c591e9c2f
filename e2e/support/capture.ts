import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { expectText, setOffline } from './actions';
import type { OpenApp } from './fixtures';

const ANIMATION_SETTLE_MS = 450;
const API_ROUTES = '**/api/v1/**';

/** Writes screenshots/<project>/<name>.png and scans the screen for accessibility violations. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.waitForFunction(areShownImagesLoaded);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These two concern the browser preview's page, which a phone does not have.
    .disableRules(['document-title', 'meta-viewport'])
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${name}: ${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(failures).toEqual([]);
  expect.soft(await page.evaluate(findSmallTargets), `${name}: small touch targets`).toEqual([]);
}

/** Runs in the page. An image out of view loads lazily. */
function areShownImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left } = image.getBoundingClientRect();
    return image.complete || !image.checkVisibility() || top > innerHeight || left > innerWidth;
  });
}

/** Runs in the page. Links inside a sentence and the system's switch keep their own size. */
function findSmallTargets() {
  const controls = document.querySelectorAll<HTMLElement>(
    '[role=button], [role=tab], [role=radio], [role=checkbox]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`);
}

/** Captures the loading, error and offline states of the route at `path`. */
export async function captureDataStates(
  openApp: OpenApp,
  { name, subject, path }: { name: string; subject: string; path: string },
) {
  const { promise: failureStart, resolve: startFailing } = createSignal();
  const page = await openApp(subject, {
    path,
    prepare: (newPage) =>
      newPage.route(API_ROUTES, async (route) => {
        await failureStart;
        await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
      }),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`, { isLoading: true });

  startFailing();
  await expectText(page, "We couldn't load");
  await captureScreen(page, `${name}-error`);

  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await setOffline(page);
  await expectText(page, "You're offline");
  await captureScreen(page, `${name}-offline`);
}

function createSignal() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
