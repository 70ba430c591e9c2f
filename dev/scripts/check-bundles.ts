import { readdirSync, readFileSync, statSync } from 'node:fs';

import { parse } from 'dotenv';

import { runCommand } from './processes';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\//;

runCommand('expo export --platform ios --platform android --source-maps', {
  ...process.env,
  ...parse(readFileSync('dev/example-build.env')),
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
});

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const { size } = statSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);
  if (size > MAX_BUNDLE_BYTES) {
    console.error(`The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
    process.exitCode = 1;
  }
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
    process.exitCode = 1;
  }
}
