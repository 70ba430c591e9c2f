import type { ConfigContext, ExpoConfig } from 'expo/config';

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is required to build the app.`);
  return value;
}

/** Adds one landlord's addresses and keys to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: requireVariable('ANDROID_MAPS_API_KEY') }],
    ],
    extra: {
      apiUrl: requireVariable('API_URL'),
      liveUrl: requireVariable('LIVE_URL'),
      termsUrl: requireVariable('TERMS_URL'),
      privacyUrl: requireVariable('PRIVACY_URL'),
      signInProviderName: process.env.OIDC_DISPLAY_NAME ?? '',
      eas: { projectId: requireVariable('EXPO_PROJECT_ID') },
    },
  };
}
