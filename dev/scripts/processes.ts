import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

import { type Environment, REPOSITORY_ROOT } from './environment';

export const IN_SERVER = 'poetry -C server run';

/** Runs `command` to its end, and exits with its status if it fails. */
export function runCommand(command: string, env: NodeJS.ProcessEnv) {
  const { status } = spawnSync(command, {
    cwd: REPOSITORY_ROOT,
    env,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the WebSocket process, the job runner and `commands` until one exits or Ctrl-C. */
export function runServers(commands: Record<string, string>, env: Environment) {
  const allCommands = {
    live: `${IN_SERVER} uvicorn config.asgi:application --host ${env.DEV_HOST} --port ${env.LIVE_PORT} --lifespan off --log-level warning`,
    jobs: `${IN_SERVER} celery --app config --quiet worker --beat --scheduler celery.beat:Scheduler --pool solo`,
    ...commands,
  };
  const { result } = concurrently(
    Object.entries(allCommands).map(([name, command]) => ({ name, command, env })),
    { cwd: REPOSITORY_ROOT, killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  result.catch(() => process.exit(1));
}
