import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/device-adapters';
import { signInProvider } from '@/adapters/sign-in-provider';
import { stripePaymentSheet } from '@/adapters/stripe-payment-sheet';

export function createProductionAdapters(): Adapters {
  return { ...createDeviceAdapters(), paymentSheet: stripePaymentSheet, signInProvider };
}
