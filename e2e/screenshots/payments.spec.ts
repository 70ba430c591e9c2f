import { expectText, getSheet, pressButton, selectTab, setOffline } from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { createRentDue } from '../support/payments';
import { runScenario } from '../support/server';

test('payments @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/payments' });
  await captureScreen(page, 'payments-due');
  await pressButton(page, /^Second parking bay/);
  await captureScreen(page, 'charge-due');
  await pressButton(page, 'Close');
  await selectTab(page, 'History');
  await captureScreen(page, 'payments-history');
  await setOffline(page);
  await captureScreen(page, 'payments-history-offline');
  await setOffline(page, false);
  await pressButton(page, /^Rent · 3 of 4/);
  await captureScreen(page, 'charge-receipt');
});

test('payments with a long Arabic name and a seven-figure amount @main', async ({ openApp }) => {
  const { resident } = await createRentDue({
    residentName: 'عبدالرحمن محمد عبدالله بن راشد المنصوري',
    daysOverdue: 12,
    annualRent: 500_000_004,
  });
  const page = await openApp(resident, { path: '/payments' });
  await captureScreen(page, 'payments-overdue');
  await selectTab(page, 'History');
  await pressButton(page, /^Rent · 1 of 4/);
  await captureScreen(page, 'charge-receipt-long');
});

test('payments states', async ({ openApp }) => {
  const path = '/payments';
  await captureDataStates(openApp, { name: 'payments', subject: 'layla', path });
  await captureScreen(await openApp('hamad', { path }), 'payments-empty');
  await captureScreen(await openApp('daniel', { path }), 'payments-former-resident');
  const page = await openApp('maya', { path });
  await captureScreen(page, 'payments-deposit');
  await selectTab(page, 'History');
  await captureScreen(page, 'payments-history-empty');
  await selectTab(page, 'Due');
  await pressButton(page, /^Rent · 1 of/);
  await captureScreen(page, 'charge-awaiting-deposit');
});

test('charge states', async ({ openApp }) => {
  const { resident, dueChargeId } = await createRentDue();
  const path = `/charges/${dueChargeId}`;
  await captureDataStates(openApp, { name: 'charge', subject: resident, path });
  await captureScreen(await openApp('layla', { path }), 'charge-not-found');
  await runScenario('payments/void_after_payment', { chargeId: dueChargeId });
  await captureScreen(await openApp(resident, { path }), 'charge-void-with-refund');
});

test('failed payment', async ({ openApp }) => {
  const { resident } = await createRentDue();
  const page = await openApp(resident, { path: '/payments' });
  await pressButton(page, /^Pay AED/);
  await pressButton(page, /^Is declined/);
  await expectText(getSheet(page), 'Your card was declined.');
  await captureScreen(page, 'payments-test-cards');
  await pressButton(page, /^Fails late/);
  await expectText(page, "Payment didn't go through");
  await captureScreen(page, 'charge-failed');
  await pressButton(page, 'Close');
  await captureScreen(page, 'payments-failed');
});

test('late confirmation', async ({ openApp }) => {
  const { resident, dueChargeId } = await createRentDue();
  const page = await openApp(resident, {
    path: '/payments',
    prepare: (newPage) => newPage.clock.install(),
  });
  await pressButton(page, /^Pay AED/);
  await pressButton(page, /^Confirms late/);
  await expectText(page, 'Confirming your payment');
  await captureScreen(page, 'charge-confirming');
  await page.clock.fastForward('01:00');
  await expectText(page, 'still being confirmed');
  await captureScreen(page, 'charge-slow');
  await pressButton(page, 'Done');
  await captureScreen(page, 'payments-processing');
  const otherPhone = await openApp(resident, { path: `/charges/${dueChargeId}` });
  await captureScreen(otherPhone, 'charge-processing');
});
