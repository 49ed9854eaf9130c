import { rm } from 'node:fs/promises';
import { test } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './screenshotFiles';

test('clear the previous screenshots', async () => {
  await rm(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
});
