import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { createButtonPlay } from '@app/testing/createButtonPlay';
import { neverReply, stopReplying } from '@app/testing/createMockServer';
import {
  cancelledOrder,
  completedOrder,
  confirmedOrder,
  pendingOrder,
} from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  createDetailScenario,
  createNewBookingScenario,
  largeOrder,
} from '../testing/scenarios';

export default {
  title: 'Screens/Order detail',
  component: ScreenStory,
} satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

export const JustBooked: Story = {
  args: { scenario: createNewBookingScenario() },
};

export const Confirmed: Story = {
  args: { scenario: createDetailScenario(confirmedOrder) },
};

export const TooLateToChange: Story = {
  args: {
    scenario: createDetailScenario(confirmedOrder, {
      now: '2027-01-11T09:30:00+05:30',
    }),
  },
};

export const NoChangesLeft: Story = {
  args: {
    scenario: createDetailScenario({
      ...pendingOrder,
      reschedulesRemaining: 0,
      events: [
        ...pendingOrder.events,
        ...['19', '20', '21'].map(hour => ({
          type: 'rescheduled' as const,
          actor: 'seller' as const,
          occurredAt: `2027-01-09T${hour}:15:00+05:30`,
        })),
      ],
    }),
  },
};

export const Completed: Story = {
  args: { scenario: createDetailScenario(completedOrder) },
};

export const Cancelled: Story = {
  args: { scenario: createDetailScenario(cancelledOrder) },
};

export const LongContent: Story = {
  args: { scenario: createDetailScenario(largeOrder) },
};

export const Reschedule: Story = {
  ...Confirmed,
  play: createButtonPlay('orders.reschedule.action'),
};

export const Cancel: Story = {
  ...Confirmed,
  play: createButtonPlay('orders.cancel.action'),
};

export const Cancelling: Story = {
  args: {
    scenario: createDetailScenario(confirmedOrder, {
      configureServer: server => server.onPost(/cancel$/).reply(neverReply),
    }),
  },
  play: createButtonPlay('orders.cancel.action', 'orders.cancel.confirm'),
};

export const Offline: Story = {
  args: {
    scenario: createDetailScenario(pendingOrder, {
      isCached: true,
      isConnected: false,
    }),
  },
};

export const CancelOffline: Story = { ...Offline, play: Cancelling.play };

export const Loading: Story = {
  args: {
    scenario: createDetailScenario(pendingOrder, {
      configureServer: stopReplying,
    }),
  },
};

export const NotFound: Story = {
  args: {
    scenario: createDetailScenario(pendingOrder, { data: { orders: [] } }),
  },
};
