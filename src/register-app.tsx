import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AppProviders } from '@/providers/app-providers';

const routes = require.context('./app');

/** Starts the app. `overlay` is rendered above every screen, for adapters that draw their own UI. */
export function registerApp(adapters: Adapters, overlay?: ReactNode) {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppProviders>
  ));
}
