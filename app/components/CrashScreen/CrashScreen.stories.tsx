import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { ScreenStory } from '@app/testing/ScreenStory';

export default {
  title: 'Screens/Crash',
  component: ScreenStory,
} satisfies Meta;

export const MalformedData: StoryObj = {
  args: {
    scenario: { isCached: true, isConnected: false, data: { categories: {} } },
  },
};
