import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { neverReply, refuse } from '@app/testing/createMockServer';
import type { Scenario } from '@app/testing/createTestRuntime';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  changeRates,
  HISTORY_URL,
  ironHistory,
  ironRoutes,
  recentlyChangedRates,
} from '../testing/fixtures';

export default {
  title: 'Screens/Rate list',
  component: ScreenStory,
} satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

const expandedRoutes: Scenario['routes'] = [
  { name: 'Home' },
  {
    name: 'RateList',
    params: { categoryId: 'iron-steel', rateItemId: 'iron' },
  },
];

export const Trend: Story = {
  args: {
    scenario: {
      routes: expandedRoutes,
      data: { rates: recentlyChangedRates },
      configureServer: server =>
        server.onGet(HISTORY_URL).reply(200, ironHistory),
    },
  },
};

export const TrendLoading: Story = {
  args: {
    scenario: {
      routes: expandedRoutes,
      configureServer: server => server.onGet(HISTORY_URL).reply(neverReply),
    },
  },
};

export const LongNames: Story = {
  args: {
    scenario: {
      routes: [
        { name: 'Home' },
        { name: 'RateList', params: { categoryId: 'appliances' } },
      ],
      data: { rates: changeRates({ microwave: { rateInr: 120000 } }) },
    },
  },
};

export const Offline: Story = {
  args: {
    scenario: {
      routes: expandedRoutes,
      data: { rates: recentlyChangedRates },
      isCached: true,
      isConnected: false,
    },
  },
};

export const Loading: Story = {
  args: {
    scenario: {
      routes: ironRoutes,
      configureServer: server => server.onGet('/rates').reply(neverReply),
    },
  },
};

export const LoadFailed: Story = {
  args: {
    scenario: {
      routes: ironRoutes,
      configureServer: server =>
        server.onGet('/rates').reply(...refuse(503, 'service_unavailable')),
    },
  },
};

export const Empty: Story = {
  args: { scenario: { routes: ironRoutes, data: { rates: [] } } },
};

export const RetiredCategory: Story = {
  args: { scenario: { routes: ironRoutes, data: { categories: [] } } },
};
