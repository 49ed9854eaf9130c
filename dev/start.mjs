// `npm run dev`: checks the prerequisites, then runs every development process.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { concurrently } from 'concurrently';

import { getCacheDirectory, HOST, PORTS } from './instance.mjs';

const BEAT_DIRECTORY = getCacheDirectory('beat');
const MANAGE = '.venv/bin/python manage.py';
const CELERY = '.venv/bin/celery --quiet --app config';

function checkServerPackages() {
  if (existsSync('server/.venv/bin/celery')) {
    return;
  }
  console.error(
    spawnSync('poetry', ['--version']).error
      ? 'Poetry is not installed. Install it, then run: poetry -C server install'
      : "The server's packages are not installed. Run: poetry -C server install",
  );
  process.exit(1);
}

/** The command itself reports an unreachable PostgreSQL or Redis. */
function prepareDatabase() {
  const { status } = spawnSync(`${MANAGE} prepare_database`, {
    cwd: 'server',
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';
process.env.PYTHONUNBUFFERED = '1';

checkServerPackages();
prepareDatabase();
mkdirSync(BEAT_DIRECTORY, { recursive: true });

const { result } = concurrently(
  [
    { name: 'store', cwd: 'server', command: `${MANAGE} run_object_store` },
    {
      name: 'api',
      cwd: 'server',
      command: [
        // The seed uploads photos to the object store.
        `node ../dev/waitForPort.mjs ${PORTS.objectStore}`,
        `${MANAGE} seed`,
        `.venv/bin/uvicorn config.asgi:application --host ${HOST} --port ${PORTS.api} --reload --no-access-log --ws-max-size 1024`,
      ].join(' && '),
    },
    {
      name: 'worker',
      cwd: 'server',
      command: `${CELERY} worker --pool solo --loglevel info`,
    },
    {
      name: 'beat',
      cwd: 'server',
      command: `${CELERY} beat --schedule "${BEAT_DIRECTORY}/schedule"`,
    },
    {
      name: 'metro',
      command: `react-native start --host ${HOST} --port ${PORTS.metro} --no-interactive`,
    },
    {
      name: 'preview',
      command: 'vite dev/preview --logLevel warn',
    },
    {
      name: 'urls',
      raw: true,
      command: `node dev/waitForPort.mjs ${PORTS.api} && node dev/printUrls.mjs`,
    },
  ],
  { killOthersOn: ['failure'], padPrefix: true, prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
