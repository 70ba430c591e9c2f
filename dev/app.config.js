const { expo } = require('../app.json');

const { DEV_HOST, API_PORT, LIVE_PORT } = process.env;

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'en-GB' },
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: `http://${DEV_HOST}:${API_PORT}`,
    liveUrl: `ws://${DEV_HOST}:${LIVE_PORT}/live`,
    termsUrl: 'https://fareej.example/terms',
    privacyUrl: 'https://fareej.example/privacy',
    signInProviderName: '',
  },
};
