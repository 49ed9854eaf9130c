import { type Page, test as baseTest } from '@playwright/test';

/** All stories of a worker share one page, which keeps the compiled bundle between them. */
export const test = baseTest.extend<object, { storyPage: Page }>({
  storyPage: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, contextOptions, locale } = project.use;
      const context = await browser.newContext({
        baseURL,
        locale,
        ...contextOptions,
      });
      await provide(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
});
