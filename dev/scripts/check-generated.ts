import { readFileSync } from 'node:fs';

import { loadDevelopmentEnvironment } from './environment';
import { IN_SERVER, runCommand } from './processes';

const GENERATED_PATHS = ['server/openapi.yaml', 'src/api/generated/index.ts'];

const env = loadDevelopmentEnvironment();

// The command compares models with migration files, so any existing database will do.
const DATABASE_URL = env.DATABASE_URL.replace(/\/[^/?]+(\?|$)/, '/postgres$1');
runCommand(`${IN_SERVER} python manage.py makemigrations --check`, { ...env, DATABASE_URL });

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
runCommand('npm run generate:api', env);
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);
if (stalePaths.length > 0) {
  console.error(`These files were out of date and are now regenerated: ${stalePaths.join(', ')}`);
  process.exit(1);
}
