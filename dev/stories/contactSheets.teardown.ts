import { existsSync, readFileSync } from 'node:fs';
import { test } from '@playwright/test';

import {
  getScreenshotPath,
  SCREENSHOT_DIRECTORY,
  SCREENSHOT_GROUPS,
  type ScreenshotGroup,
} from './screenshotFiles';
import { listScreenStories, type StoryEntry } from './storyIndex';

const SHEET_WIDTH_PX = 1500;
const COLUMN_COUNT = 4;

const SHEET_STYLE = `
  body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 16px;
    margin: 0; padding: 16px; background: #b9c2ba; font: 500 15px Roboto, sans-serif; }
  figure { min-width: 0; margin: 0; }
  figcaption { margin-bottom: 6px; overflow: hidden; white-space: nowrap; }
  img { max-width: 100%; border-radius: 20px; }`;

function renderFigure(story: StoryEntry, group: ScreenshotGroup): string {
  const png = readFileSync(getScreenshotPath(story, group), 'base64');
  return `<figure>
    <figcaption>${story.title.split('/').at(-1)}: ${story.name}</figcaption>
    <img src="data:image/png;base64,${png}">
  </figure>`;
}

test('make the contact sheets', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: SHEET_WIDTH_PX, height: 100 });

  for (const group of SCREENSHOT_GROUPS) {
    const figures = listScreenStories()
      .filter(story => existsSync(getScreenshotPath(story, group)))
      .map(story => renderFigure(story, group));
    const figuresPerSheet = COLUMN_COUNT * (group === 'scrolling' ? 1 : 2);

    for (let sheetNumber = 1; figures.length > 0; sheetNumber += 1) {
      const sheetFigures = figures.splice(0, figuresPerSheet).join('');
      const path = `${SCREENSHOT_DIRECTORY}/sheet-${group}-${sheetNumber}.png`;
      await page.setContent(`<style>${SHEET_STYLE}</style>${sheetFigures}`);
      await page.screenshot({ path, fullPage: true });
      console.log(path);
    }
  }
});
