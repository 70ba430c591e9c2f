import Constants from 'expo-constants';

interface Config {
  apiUrl: string;
  liveUrl: string;
  termsUrl: string;
  privacyUrl: string;
  signInProviderName: string;
}

/** The values that app.config.ts reads at build time. */
export const config = Constants.expoConfig?.extra as Config;

export const appVersion = Constants.expoConfig?.version ?? '';
