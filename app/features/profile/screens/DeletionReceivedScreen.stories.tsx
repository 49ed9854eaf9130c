import type { Meta } from '@storybook/react-native-web-vite';

import { ScreenStory } from '@app/testing/ScreenStory';

import { deletionDates } from '../testing/scenarios';

export default {
  title: 'Screens/Deletion received',
  component: ScreenStory,
} satisfies Meta;

const { deletionDueAt } = deletionDates;

export const Received = {
  args: {
    scenario: {
      user: null,
      routes: [{ name: 'DeletionReceived', params: { deletionDueAt } }],
    },
  },
};
