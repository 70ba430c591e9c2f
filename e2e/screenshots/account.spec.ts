import { expectText, fillField, pressButton, selectOption, setOffline } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { createNeighbourhood } from '../support/server';

test('more and profile @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/more' });
  await expectText(page, '1 expiring');
  await captureScreen(page, 'more');
  await pressButton(page, /Edit profile$/);
  await expectText(page, 'Jordan');
  await captureScreen(page, 'profile');
  await pressButton(page, /^Nationality, /);
  await page.getByRole('searchbox').fill('united');
  await captureScreen(page, 'profile-nationality');
});

test('more and profile with a long name and invalid input @main', async ({ openApp }) => {
  const { resident } = await createNeighbourhood({
    residentName: 'عبد الرحمن بن محمد بن عبد العزيز آل مكتوم المنصوري',
  });
  const page = await openApp(resident, { path: '/more' });
  await captureScreen(page, 'more-long-name');
  await pressButton(page, /Edit profile$/);
  await fillField(page, 'Mobile number', '04 234 5678');
  await fillField(page, "Contact's name", 'Samir Haddad');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-invalid');
});

test('feedback @main', async ({ openApp }) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/feedback' });
  await pressButton(page, 'Send feedback');
  await captureScreen(page, 'feedback-invalid');
  await selectOption(page, '4 stars');
  await fillField(page, 'Comment (optional)', 'Paying rent took under a minute.');
  await captureScreen(page, 'feedback');
  await pressButton(page, 'Send feedback');
  await expectText(page, 'Thank you');
  await captureScreen(page, 'feedback-done');
});

test('settings @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/more', pushPermission: 'undetermined' });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('staff settings', async ({ openApp }) => {
  const page = await openApp('noura', { path: '/staff/queue' });
  await pressButton(page, 'Profile and settings');
  await captureScreen(page, 'settings-staff');
});

test('blocked account deletion', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/more' });
  await pressButton(page, 'Settings');
  await page.route('**/deletion-check', (route) => route.abort());
  await pressButton(page, 'Delete account');
  await expectText(page, "We couldn't load");
  await captureScreen(page, 'delete-account-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expectText(page, 'Not just yet');
  await captureScreen(page, 'delete-account-blocked');
});

test('account deletion @main', async ({ openApp }) => {
  const { prospect } = await createNeighbourhood();
  const page = await openApp(prospect, { path: '/more' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
  await setOffline(page);
  await pressButton(page, 'Keep my account');
  await captureScreen(page, 'delete-account-offline');
});
