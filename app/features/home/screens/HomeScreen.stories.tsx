import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { stopReplying } from '@app/testing/createMockServer';
import {
  areas,
  categories,
  confirmedOrder,
  createOrderItem,
  pendingOrder,
} from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

export default { title: 'Screens/Home', component: ScreenStory } satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

export const NextPickup: Story = {
  args: { scenario: { data: { orders: [pendingOrder, confirmedOrder] } } },
};

export const NewSeller: Story = {
  args: { scenario: { data: { addresses: [] } } },
};

export const LongNames: Story = {
  args: {
    scenario: {
      data: {
        areas: areas.map(area => ({
          ...area,
          name: 'Rajarajeshwari Nagar, 5th Stage',
          nameHi: 'राजराजेश्वरी नगर, पाँचवाँ स्टेज',
        })),
        orders: [
          {
            ...confirmedOrder,
            quotedInr: 120000,
            items: categories.slice(0, 6).map(({ id }) => createOrderItem(id)),
          },
        ],
      },
    },
  },
};

export const RetiredArea: Story = {
  args: { scenario: { user: { areaId: 'retired-area' } } },
};

export const Offline: Story = {
  args: {
    scenario: {
      data: { orders: [pendingOrder] },
      isCached: true,
      isConnected: false,
    },
  },
};

export const OfflineWithoutCache: Story = {
  args: { scenario: { isConnected: false } },
};

export const Loading: Story = {
  args: { scenario: { configureServer: stopReplying } },
};

export const NoRates: Story = {
  args: { scenario: { data: { categories: [], rates: [] } } },
};
