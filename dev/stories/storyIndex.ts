import { readFileSync } from 'node:fs';

import { getOutputDirectory } from '../instance.mjs';

export const STORYBOOK_BUILD_DIRECTORY = getOutputDirectory('storybook-build');

export interface StoryEntry {
  id: string;
  title: string;
  name: string;
}

/** Reads the Storybook build, which `webServer` makes before Playwright loads the tests. */
export function listStories(): StoryEntry[] {
  const index = readFileSync(`${STORYBOOK_BUILD_DIRECTORY}/index.json`, 'utf8');
  return Object.values(JSON.parse(index).entries);
}

export function listScreenStories(): StoryEntry[] {
  return listStories().filter(story => story.title.startsWith('Screens/'));
}
