import { Platform } from 'react-native';

import type { DeviceAdapters } from '@/adapters/adapters';
import { registerApp } from '@/register-app';

import { createBrowserAdapters } from './fakes/browser-adapters';
import { BrowserNotification } from './fakes/browser-push-gateway';
import { fakePaymentSheet, TestCardSheet } from './fakes/payment-sheet';
import { receiveFakePushes } from './fakes/push-delivery';
import { AccountChooser, fakeSignInProvider } from './fakes/sign-in-provider';

function createDeviceAdapters(): DeviceAdapters {
  if (Platform.OS === 'web') return createBrowserAdapters();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It throws when loaded in a browser.
  return require('@/adapters/device-adapters').createDeviceAdapters();
}

const device = createDeviceAdapters();

registerApp(
  {
    ...device,
    paymentSheet: fakePaymentSheet,
    pushGateway: receiveFakePushes(device.pushGateway, device.secureStorage),
    signInProvider: fakeSignInProvider,
  },
  <>
    <AccountChooser />
    <TestCardSheet />
    <BrowserNotification />
  </>,
);
