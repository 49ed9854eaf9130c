import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { openStory, waitForStableLayout } from './openStory';
import { listStories } from './storyIndex';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Rules about web documents and keyboard scrolling, which a phone app does not have. */
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page per scan, to support cross-origin frames.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}

for (const story of listStories()) {
  test(`${story.title}/${story.name}`, async ({ storyPage: page }) => {
    await openStory(page, story, 'light');
    expect(await listViolations(page), 'light theme').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForStableLayout(page);
    expect(await listViolations(page), 'dark theme').toEqual([]);
  });
}
