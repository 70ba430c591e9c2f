import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../dev/scripts/environment';

type Name = string | RegExp;
type Scope = Page | Locator;
type Files = Parameters<Locator['setInputFiles']>[0];

/** Screens under the top one stay in the page, so each lookup keeps to what is shown. */
export function getText(scope: Scope, text: Name): Locator {
  return scope.getByText(text).and(scope.locator(':not([aria-hidden=true] *):visible')).first();
}

/** A string matches the whole label. */
export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Returns the top sheet. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export function pressButton(scope: Scope, name: Name) {
  return getButton(scope, name).click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectOption(scope: Scope, name: Name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function fillField(scope: Scope, label: string, text: string) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function expectText(scope: Scope, text: Name) {
  return expect(getText(scope, text)).toBeVisible();
}

/** `value` is "2027-02-01", "18:30" or "2027-02-01T18:30", in Dubai time. */
export async function pickDate(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByLabel('Value', { exact: true }).fill(value);
  await pressButton(page, 'Done');
}

/** Presses a source in the open file sheet, such as "Choose a file", and answers its picker. */
export async function chooseFiles(page: Page, source: Name, files: Files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, source),
  ]);
  await chooser.setFiles(files);
}

export function getImagePath(name: string): string {
  return path.join(REPOSITORY_ROOT, 'server/dev/images', `${name}.jpg`);
}

export function setOffline(page: Page, isOffline = true) {
  return page.context().setOffline(isOffline);
}

/** Needs `pushPermission: 'granted'`. */
export function getNotification(page: Page, title: Name): Locator {
  return page.getByRole('region', { name: 'Notification' }).getByRole('button', { name: title });
}
