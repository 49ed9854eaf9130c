import { expect, type Page } from '@playwright/test';

/** Waits until the app has written `text` to its offline cache, so that a restart finds it. */
export async function waitForStoredCache(
  page: Page,
  text: string,
): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(() => localStorage.getItem('persist:cache') ?? ''),
    )
    .toContain(text);
}
