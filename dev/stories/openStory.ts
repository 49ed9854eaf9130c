import { expect, type Page } from '@playwright/test';

import type { StoryEntry } from './storyIndex';
import { type VariantName, VARIANTS } from './variants';

const QUIET_PERIOD_MS = 400;

/** Resolves when no element or text has changed for a while, and fonts and images are loaded. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async quietPeriodMs => {
    await new Promise(resolve => {
      let timer = setTimeout(resolve, quietPeriodMs);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, quietPeriodMs);
      }).observe(document.body, {
        childList: true,
        characterData: true,
        subtree: true,
      });
    });
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => image.decode()));
  }, QUIET_PERIOD_MS);
}

/** Renders the story and runs its play function. Fails if either throws. */
export async function openStory(
  page: Page,
  story: StoryEntry,
  variantName: VariantName,
): Promise<void> {
  const { viewport, colorScheme, language } = VARIANTS[variantName];
  const errorMessages: string[] = [];
  page.removeAllListeners('pageerror').removeAllListeners('console');
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errorMessages.push(message.text());
    }
  });

  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.goto(`/iframe.html?id=${story.id}&globals=language:${language}`);
  const body = page.locator(
    'body[data-story-status], body.sb-show-errordisplay',
  );
  const status = await body.getAttribute('data-story-status');
  expect(status, `The story failed:\n${errorMessages.join('\n')}`).toBe(
    'success',
  );
  await waitForStableLayout(page);
}
