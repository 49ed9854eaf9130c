import { getOutputDirectory } from '../instance.mjs';
import type { StoryEntry } from './storyIndex';
import { VARIANT_NAMES } from './variants';

export const SCREENSHOT_DIRECTORY = getOutputDirectory('screenshots');

/** `scrolling` is the light variant at full height, for screens that overflow. */
export const SCREENSHOT_GROUPS = [...VARIANT_NAMES, 'scrolling'] as const;

export type ScreenshotGroup = (typeof SCREENSHOT_GROUPS)[number];

export function getScreenshotPath(
  story: StoryEntry,
  group: ScreenshotGroup,
): string {
  const fileName = story.id.replace(/^screens-/, '');
  return `${SCREENSHOT_DIRECTORY}/${group}/${fileName}.png`;
}
