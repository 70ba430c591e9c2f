import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { addEventListener } from 'expo-linking';

import { stripePaymentSheet } from '@/adapters/stripe-payment-sheet';
import { redirectSystemPath } from '@/app/+native-intent';

import { SESSION } from '../payments/builders';

jest.mock('@stripe/stripe-react-native', () => ({
  handleURLCallback: jest.fn(),
  initPaymentSheet: jest.fn(),
  initStripe: jest.fn(),
  presentPaymentSheet: jest.fn(),
  PaymentSheetError: { Canceled: 'Canceled', Failed: 'Failed' },
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  createURL: (path: string) => `fareej://${path}`,
}));

const RETURN_URL = 'fareej://payment-return';
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(initPaymentSheet).mockResolvedValue({});
  jest.mocked(presentPaymentSheet).mockResolvedValue({});
  (addEventListener as jest.Mock).mockReturnValue(subscription);
});

test("the SDK is initialised with the session's publishable key", async () => {
  await stripePaymentSheet.present(SESSION);

  expect(initStripe).toHaveBeenCalledWith({ publishableKey: 'pk_test' });
});

test('the sheet is set up with the client secret and a return URL', async () => {
  await stripePaymentSheet.present(SESSION);

  expect(initPaymentSheet).toHaveBeenCalledWith(
    expect.objectContaining({ paymentIntentClientSecret: 'pi_1_secret', returnURL: RETURN_URL }),
  );
});

test('a completed sheet is a submitted payment', async () => {
  expect(await stripePaymentSheet.present(SESSION)).toEqual({ status: 'submitted' });
});

test('a cancelled sheet is not a failure', async () => {
  const error = { code: PaymentSheetError.Canceled, message: 'The payment has been canceled' };
  jest.mocked(presentPaymentSheet).mockResolvedValue({ error });

  expect(await stripePaymentSheet.present(SESSION)).toEqual({ status: 'closed' });
});

test("a failed sheet gives the SDK's message for users", async () => {
  jest.mocked(presentPaymentSheet).mockResolvedValue({
    error: { code: PaymentSheetError.Failed, message: 'E42', localizedMessage: 'Try later.' },
  });

  expect(await stripePaymentSheet.present(SESSION)).toEqual({
    status: 'failed',
    message: 'Try later.',
  });
});

test('a failed set-up presents no sheet', async () => {
  const error = { code: PaymentSheetError.Failed, message: 'No such payment_intent' };
  jest.mocked(initPaymentSheet).mockResolvedValue({ error });

  expect(await stripePaymentSheet.present(SESSION)).toEqual({ status: 'failed' });
  expect(presentPaymentSheet).not.toHaveBeenCalled();
});

test("a bank's return link is handed to the SDK while the sheet is open", async () => {
  jest.mocked(presentPaymentSheet).mockImplementation(async () => {
    jest.mocked(addEventListener).mock.lastCall?.[1]({ url: RETURN_URL });
    return {};
  });

  await stripePaymentSheet.present(SESSION);

  expect(handleURLCallback).toHaveBeenCalledWith(RETURN_URL);
});

test('the link listener is removed when the sheet closes', async () => {
  await stripePaymentSheet.present(SESSION);

  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  [RETURN_URL, false, null],
  [RETURN_URL, true, '/payments'],
  ['fareej://news', false, 'fareej://news'],
])('the router opens %s (at a cold start: %s) as %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
