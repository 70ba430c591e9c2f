import { randomUUID } from 'node:crypto';

import { expectText, fillField, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a new user gives a name and mobile and reaches Home @renting', async ({ openApp }) => {
  const page = await openApp(null);

  await pressButton(page, 'Sign in');
  await pressButton(page, /^New user/);
  await fillField(page, 'Full name', '  Salma Darwish ');
  await fillField(page, 'Mobile number', '٠٥٠١٢٣٤٥٦٧');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('an abandoned first-run form resumes at the next sign-in @renting', async ({ openApp }) => {
  const subject = randomUUID();
  await expectText(await openApp(subject), 'Marhaba!');

  await expectText(await openApp(subject), 'Marhaba!');
});

test('staff sign in to the staff tabs @renting', async ({ openApp }) => {
  const page = await openApp(null);

  await pressButton(page, 'Sign in');
  await pressButton(page, /^Omar Saleh/);

  await expect(page.getByRole('tab', { name: 'Queue' })).toHaveAttribute('aria-selected', 'true');
});
