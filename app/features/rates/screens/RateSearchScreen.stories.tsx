import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { ScreenStory } from '@app/testing/ScreenStory';

import { searchRoutes } from '../testing/fixtures';

export default {
  title: 'Screens/Rate search',
  component: ScreenStory,
  args: { scenario: { routes: searchRoutes } },
} satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

function typeQuery(query: string): Story['play'] {
  return async ({ userEvent }) => {
    await userEvent.type(await screen.findByRole('searchbox'), query);
  };
}

export const AllRates: Story = {};

export const OfflineResults: Story = {
  args: {
    scenario: { routes: searchRoutes, isCached: true, isConnected: false },
  },
  play: typeQuery('ac'),
};

export const NoMatch: Story = { play: typeQuery('sofa') };
