import { expectText, pressButton, setOffline } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('sign-in @main', async ({ openApp }) => {
  const page = await openApp(null);
  await expectText(page, 'Your home, handled.');
  await captureScreen(page, 'sign-in');
  await setOffline(page);
  await captureScreen(page, 'sign-in-offline');
  await setOffline(page, false);
  await pressButton(page, 'Sign in');
  await pressButton(page, /^New user/);
  await expectText(page, 'Marhaba!');
  await captureScreen(page, 'welcome');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'welcome-invalid');
});

test('unknown link', async ({ openApp }) => {
  const page = await openApp(null, { path: '/no-such-page' });
  await expectText(page, "We can't find that page");
  await captureScreen(page, 'not-found');
});
