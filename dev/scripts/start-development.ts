import { loadDevelopmentEnvironment } from './environment';
import { IN_SERVER, runCommand, runServers } from './processes';

const env = loadDevelopmentEnvironment();
const metroHost = env.DEV_HOST === '127.0.0.1' ? 'localhost' : 'lan';

runCommand(`${IN_SERVER} python manage.py prepare_database`, env);

console.log(`
  Browser preview  http://localhost:${env.METRO_PORT}
  Back office      http://${env.DEV_HOST}:${env.API_PORT}/admin/
`);

runServers(
  {
    api: `${IN_SERVER} python manage.py runserver ${env.DEV_HOST}:${env.API_PORT}`,
    metro: `expo start dev --dev-client --host ${metroHost} --port ${env.METRO_PORT}`,
  },
  env,
);
