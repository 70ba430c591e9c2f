import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { addEventListener, createURL } from 'expo-linking';

import { PAYMENT_RETURN_PATH, type PaymentSheet } from '@/adapters/payment-sheet';
import { colors, radius } from '@/constants/theme';

const APPEARANCE = {
  colors: {
    primary: colors.slate,
    background: colors.card,
    componentBackground: colors.card,
    componentBorder: colors.border,
    componentDivider: colors.divider,
    primaryText: colors.text,
    secondaryText: colors.textSecondary,
    componentText: colors.text,
    placeholderText: colors.textSecondary,
    icon: colors.textSecondary,
    error: colors.danger,
  },
  shapes: { borderRadius: radius.control },
  primaryButton: {
    colors: { background: colors.primary, text: colors.slate, border: colors.primary },
  },
};

export const stripePaymentSheet: PaymentSheet = {
  async present({ publishableKey, clientSecret }) {
    await initStripe({ publishableKey });
    const setup = await initPaymentSheet({
      merchantDisplayName: 'Fareej',
      paymentIntentClientSecret: clientSecret,
      returnURL: createURL(PAYMENT_RETURN_PATH),
      style: 'alwaysLight',
      appearance: APPEARANCE,
    });
    // A set-up error's message is written for developers.
    if (setup.error) return { status: 'failed' };

    // On iOS the SDK closes a bank's verification page only when it is given the return URL.
    const subscription = addEventListener('url', ({ url }) => void handleURLCallback(url));
    const { error } = await presentPaymentSheet();
    subscription.remove();

    if (!error) return { status: 'submitted' };
    if (error.code === PaymentSheetError.Canceled) return { status: 'closed' };
    return { status: 'failed', message: error.localizedMessage };
  },
};
