import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { refuse, stopReplying } from '@app/testing/createMockServer';
import { cancelledOrder, completedOrder } from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  createListScenario,
  createOrderHistory,
  largeOrder,
  orderInEachStatus,
} from '../testing/scenarios';

export default {
  title: 'Screens/My orders',
  component: ScreenStory,
} satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

export const AllGroups: Story = {
  args: {
    scenario: createListScenario(
      [
        ...orderInEachStatus,
        {
          ...completedOrder,
          id: 'order-older',
          slotStart: '2026-12-19T11:00:00+05:30',
          finalInr: 1452,
        },
      ],
      {
        data: {
          summary: {
            completedOrderCount: 2,
            totalEarningsInr: 2140,
            soldWeightKg: 126,
          },
        },
      },
    ),
  },
};

export const LargeAmounts: Story = {
  args: {
    scenario: createListScenario(
      [
        largeOrder,
        {
          ...largeOrder,
          id: 'order-large',
          status: 'completed',
          slotStart: completedOrder.slotStart,
          finalInr: 120000.5,
        },
      ],
      {
        data: {
          summary: {
            completedOrderCount: 1,
            totalEarningsInr: 120000.5,
            soldWeightKg: 11199.75,
          },
        },
      },
    ),
  },
};

export const OlderOrders: Story = {
  args: {
    scenario: createListScenario([
      ...createOrderHistory(completedOrder, 21),
      cancelledOrder,
    ]),
  },
  play: async ({ loaded: { t } }) => {
    await screen.findAllByTestId('order-row');
    screen.getByTestId('order-list').scrollTop = 2000;
    await screen.findByText(t('orders.list.showOlder.completed'));
  },
};

export const Empty: Story = { args: { scenario: createListScenario([]) } };

export const Loading: Story = {
  args: { scenario: createListScenario([], { configureServer: stopReplying }) },
};

export const LoadFailed: Story = {
  args: {
    scenario: createListScenario([], {
      configureServer: server =>
        server.onGet('/orders').reply(...refuse(503, 'service_unavailable')),
    }),
  },
};

export const Offline: Story = {
  args: {
    scenario: createListScenario(orderInEachStatus, {
      isCached: true,
      isConnected: false,
    }),
  },
};
