import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { openStory, waitForStableLayout } from './openStory';
import { getScreenshotPath } from './screenshotFiles';
import { listScreenStories } from './storyIndex';
import { VARIANT_NAMES, VARIANTS } from './variants';

const MIN_OVERFLOW_PX = 80;
const MAX_OVERFLOW_PX = 1200;

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('.phone-window div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function captureScrollingContent(page: Page, path: string) {
  const overflow = await measureScrollOverflow(page);
  if (overflow < MIN_OVERFLOW_PX) {
    return;
  }
  const { width, height } = VARIANTS.light.viewport;
  await page.setViewportSize({
    width,
    height: height + Math.min(overflow, MAX_OVERFLOW_PX),
  });
  await waitForStableLayout(page);
  await page.screenshot({ path });
}

for (const story of listScreenStories()) {
  for (const variantName of VARIANT_NAMES) {
    test(`${story.title}/${story.name} ${variantName}`, async ({
      storyPage: page,
    }) => {
      await openStory(page, story, variantName);
      await page.screenshot({ path: getScreenshotPath(story, variantName) });
      if (variantName === 'light') {
        await captureScrollingContent(
          page,
          getScreenshotPath(story, 'scrolling'),
        );
      }
    });
  }
}
