import { buildCharge, buildDues, buildPaidCharge, SESSION } from './builders';
import { api, buildPage } from '../support/api';
import { advanceTime, pressControl, renderApp, screen } from '../support/render-app';

beforeEach(() => {
  api.onGet('/charges/dues').reply(200, buildDues([buildCharge()]));
  api.onGet('/charges/history').reply(200, buildPage([]));
});

test('Pay offers the deposit before rent that is due earlier', async () => {
  const deposit = buildCharge({ id: 'deposit', amount: 600_000, dueDate: '2027-01-18' });
  const rent = buildCharge({ isAwaitingDeposit: true });
  api.onGet('/charges/dues').reply(200, buildDues([rent, deposit]));

  await renderApp('/payments');

  expect(await screen.findByRole('button', { name: 'Pay AED 6,000.00' })).toBeOnTheScreen();
});

test('an overdue charge says how late it is', async () => {
  api.onGet('/charges/dues').reply(200, buildDues([buildCharge({ dueDate: '2027-01-08' })]));

  await renderApp('/payments');

  expect(await screen.findByText('3 days overdue')).toBeOnTheScreen();
});

test('a former resident with nothing to pay sees their receipts', async () => {
  api.onGet('/charges/dues').reply(200, buildDues([]));
  api.onGet('/charges/history').reply(200, buildPage([buildPaidCharge()]));

  await renderApp('/payments');

  expect(await screen.findByText('Paid 10 Jan 2027')).toBeOnTheScreen();
});

test('History keeps a bounded number of rows mounted', async () => {
  const charges = Array.from({ length: 200 }, (_, index) =>
    buildPaidCharge({ id: `paid-${index}` }),
  );
  api.onGet('/charges/history').reply(200, buildPage(charges));
  await renderApp('/payments');

  await pressControl('History', 'tab');

  expect((await screen.findAllByText('Paid 10 Jan 2027')).length).toBeLessThan(50);
});

test('a failure to load History leaves Pay available', async () => {
  api.onGet('/charges/history').reply(500);
  await renderApp('/payments');
  await advanceTime(2_000);

  await pressControl('History', 'tab');

  expect(await screen.findByText("We couldn't load your history.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay AED 30,000.00' })).toBeEnabled();
});

test('Done returns to Payments after paying from the charge screen', async () => {
  const fee = buildCharge({ id: 'fee', kind: 'fee', title: 'Replacement key', amount: 8_000 });
  api.onGet('/charges/dues').reply(200, buildDues([buildCharge(), fee]));
  api.onGet('/charges/fee').reply(200, fee);
  api.onPost('/charges/fee/pay').reply(200, SESSION);
  await renderApp('/payments');
  await pressControl(/^Replacement key/);
  await pressControl('Pay AED 80.00');

  await pressControl('Done');

  expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
});
