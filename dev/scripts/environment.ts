import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'dotenv';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const E2E_PORT_OFFSET = 100;

type Variable = 'DATABASE_URL' | 'DEV_HOST' | 'API_PORT' | 'LIVE_PORT' | 'METRO_PORT';

export type Environment = NodeJS.ProcessEnv & Record<Variable, string>;

/** Returns the process's environment over the defaults in dev/defaults.env. */
export function loadDevelopmentEnvironment(): Environment {
  const defaults = parse<Record<Variable, string>>(
    readFileSync(path.join(REPOSITORY_ROOT, 'dev/defaults.env')),
  );
  return {
    ...defaults,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    PYTHONUNBUFFERED: '1',
    ...process.env,
  };
}

/** Returns an environment with its own database and ports, so that it runs beside development. */
export function loadE2eEnvironment(): Environment {
  const environment = loadDevelopmentEnvironment();
  const offsetPort = (port: string) => String(Number(port) + E2E_PORT_OFFSET);
  return {
    ...environment,
    DATABASE_URL: environment.DATABASE_URL.replace(/(\?|$)/, '_e2e$1'),
    DEV_HOST: '127.0.0.1',
    API_PORT: offsetPort(environment.API_PORT),
    LIVE_PORT: offsetPort(environment.LIVE_PORT),
    METRO_PORT: offsetPort(environment.METRO_PORT),
  };
}
