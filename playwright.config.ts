import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from './dev/browserOptions';
import {
  getLocalUrl,
  getOutputDirectory,
  HOST,
  PORTS,
} from './dev/instance.mjs';
import { PHONE_SIZES } from './dev/preview/phoneSizes';

const STARTUP_TIMEOUT_MS = 180_000;
const VITE_OPTIONS = 'dev/preview --logLevel error';

function defineServerProcess(name: string, ...commands: string[]) {
  return {
    name,
    command: commands.map(command => `.venv/bin/${command}`).join(' && '),
    cwd: 'server',
    env: {
      DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
      LOG_LEVEL: 'WARNING',
      // A slot is full only when a test fills it.
      DEFAULT_SLOT_CAPACITY: '1000',
    },
    timeout: STARTUP_TIMEOUT_MS,
  };
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: getOutputDirectory('e2e-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...BROWSER_OPTIONS,
    actionTimeout: 15_000,
    baseURL: getLocalUrl(PORTS.e2ePreview),
    screenshot: 'only-on-failure',
    viewport: PHONE_SIZES.regular,
  },
  // Playwright starts these in order.
  webServer: [
    {
      ...defineServerProcess('store', 'python manage.py run_object_store'),
      port: PORTS.e2eObjectStore,
    },
    {
      ...defineServerProcess(
        'api',
        'python manage.py prepare_database --reset',
        'python manage.py seed',
        `uvicorn config.asgi:application --host ${HOST} --port ${PORTS.e2eApi} --log-level warning`,
      ),
      port: PORTS.e2eApi,
    },
    {
      ...defineServerProcess(
        'worker',
        'celery --app config worker --pool solo',
      ),
      wait: { stdout: /\[queues\]/ },
    },
    {
      name: 'preview',
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
      port: PORTS.e2ePreview,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
