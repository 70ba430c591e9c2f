import type { ChargeDetail } from '@/api/generated';
import { clearSubmission } from '@/stores/payment-store';

import { buildCharge, buildPaidCharge, SESSION } from './builders';
import { api, buildErrorBody } from '../support/api';
import { createFakeAdapters } from '../support/fake-adapters';
import { advanceTime, pressControl, renderApp, screen } from '../support/render-app';

function serveCharge(charge: ChargeDetail) {
  api.onGet('/charges/rent').reply(200, charge);
}

function serveFailure(failedAt: string) {
  serveCharge(buildCharge({ failedAt, failureMessage: 'Your card was declined.' }));
}

async function pressPay(adapters = createFakeAdapters()) {
  await renderApp('/charges/rent', { adapters });
  await pressControl('Pay AED 30,000.00');
}

beforeEach(() => {
  clearSubmission('rent');
  serveCharge(buildCharge());
  api.onPost('/charges/rent/pay').reply(200, SESSION);
});

test('a submitted payment is not shown as paid before the server says so', async () => {
  await pressPay();

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test('polling shows the receipt once the charge is paid', async () => {
  await pressPay();
  serveCharge(buildPaidCharge());

  await advanceTime(2_000);

  expect(await screen.findByText('R-004182')).toBeOnTheScreen();
});

test('after 60 seconds the payment is still being confirmed', async () => {
  await pressPay();

  await advanceTime(60_000);

  expect(screen.getByText('Your payment is still being confirmed')).toBeOnTheScreen();
});

test('polling stops after 60 seconds', async () => {
  await pressPay();
  await advanceTime(60_000);
  api.resetHistory();

  await advanceTime(10_000);

  expect(api.history.get).toEqual([]);
});

test('a failure after the submission is shown with its message', async () => {
  await pressPay();
  serveFailure('2027-01-11T08:00:05Z');

  await advanceTime(6_000);

  expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();
});

test('a card declined before the submitted one does not end the confirmation', async () => {
  await pressPay();
  serveFailure('2027-01-11T07:59:40Z');

  await advanceTime(6_000);

  expect(screen.getByText('Confirming your payment')).toBeOnTheScreen();
});

test('closing the sheet leaves the charge due', async () => {
  const adapters = createFakeAdapters();
  adapters.paymentSheet.present.mockResolvedValue({ status: 'closed' });

  await pressPay(adapters);

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});

test('a payment that is already in progress is confirmed instead of paid again', async () => {
  api.onPost('/charges/rent/pay').reply(409, { code: 'payment_in_progress' });

  await pressPay();

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test('an unavailable payment service is explained', async () => {
  const message = "We couldn't reach the payment service.";
  api.onPost('/charges/rent/pay').reply(503, buildErrorBody(message));

  await pressPay();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
