import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../browserOptions';
import { getLocalUrl, getOutputDirectory, HOST, PORTS } from '../instance.mjs';
import { STORYBOOK_BUILD_DIRECTORY } from './storyIndex';

export default defineConfig({
  outputDir: getOutputDirectory('story-results'),
  fullyParallel: true,
  reporter: 'dot',
  timeout: 60_000,
  use: { ...BROWSER_OPTIONS, baseURL: getLocalUrl(PORTS.storybookBuild) },
  projects: [
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.spec.ts',
      dependencies: ['setup'],
    },
    { name: 'setup', testMatch: '*.setup.ts', teardown: 'teardown' },
    { name: 'teardown', testMatch: '*.teardown.ts' },
  ],
  webServer: {
    command: [
      `storybook build --preview-only --quiet --output-dir "${STORYBOOK_BUILD_DIRECTORY}"`,
      `vite preview --outDir "${STORYBOOK_BUILD_DIRECTORY}" --host ${HOST} --port ${PORTS.storybookBuild} --strictPort`,
    ].join(' && '),
    cwd: '../..',
    port: PORTS.storybookBuild,
    timeout: 300_000,
  },
});
