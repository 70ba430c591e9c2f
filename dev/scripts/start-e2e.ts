import { loadE2eEnvironment } from './environment';
import { IN_SERVER, runCommand, runServers } from './processes';

const env = loadE2eEnvironment();

runCommand(`${IN_SERVER} python manage.py prepare_database --reset`, env);
runCommand('npm run export:preview', process.env);

runServers(
  {
    // Node's fetch reuses an idle connection for 4 seconds, and gunicorn's default closes it at 2.
    api: `${IN_SERVER} gunicorn config.wsgi --bind ${env.DEV_HOST}:${env.API_PORT} --workers 2 --threads 8 --keep-alive 60 --access-logfile /dev/null --log-level warning`,
    app: `sirv dev/dist --single --dev --quiet --host ${env.DEV_HOST} --port ${env.METRO_PORT}`,
  },
  env,
);
