import {
  expectText,
  fillField,
  getButton,
  getSheet,
  pressButton,
  selectOption,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, createSession } from '../support/server';

test('a resident edits their profile @services', async ({ openApp }) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/more' });

  await pressButton(page, /Edit profile$/);
  await fillField(page, 'Mobile number', '٠٥٥٢٣٤٥٦٧٨');
  await pressButton(page, /^Nationality, /);
  await page.getByRole('searchbox').fill('jord');
  await selectOption(page, 'Jordan');
  await fillField(page, "Contact's name", 'Samir Haddad');
  await fillField(page, "Contact's mobile", '+44 7400 123456');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Layla Haddad, \+971 55 234 5678/)).toBeVisible();
  expect((await createSession(resident)).user).toMatchObject({
    nationality: 'JO',
    emergencyContactName: 'Samir Haddad',
    emergencyContactMobile: '+447400123456',
  });
});

test('a resident sends feedback @services', async ({ openApp }) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/more' });

  await pressButton(page, 'Give feedback');
  await selectOption(page, '4 stars');
  await fillField(page, 'Comment (optional)', 'Paying rent is quick.');
  await pressButton(page, 'Send feedback');

  await expectText(page, 'Thank you for your feedback');
  await expect(getButton(page, 'Give feedback')).toBeVisible();
});

test('an open lease blocks account deletion and leads to the lease @services', async ({
  openApp,
}) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/more' });

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await expectText(page, 'Not just yet');
  await expect(getButton(page, 'Delete my account')).toHaveCount(0);
  await pressButton(page, /^Complete your move-out/);

  await expect(page).toHaveURL(/\/leases$/);
});

test('a prospect deletes their account and would start afresh @services', async ({ openApp }) => {
  const { prospect } = await createNeighbourhood();
  const page = await openApp(prospect, { path: '/more' });

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete it');

  await expect(getButton(page, /^Sign in/)).toBeVisible();
  expect((await createSession(prospect)).user.hasProfile).toBe(false);
});

test('a tap outside a sheet closes it @services', async ({ openApp }) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/settings' });
  await pressButton(page, 'Sign out');

  await pressButton(getSheet(page), 'Close');

  await expect(getSheet(page)).toBeHidden();
});
