import type { Meta } from '@storybook/react-native-web-vite';

import { createButtonPlay } from '@app/testing/createButtonPlay';
import { neverReply } from '@app/testing/createMockServer';
import { ScreenStory } from '@app/testing/ScreenStory';

import { deletionPending, imminentOrder } from '../testing/scenarios';

export default {
  title: 'Screens/Deletion pending',
  component: ScreenStory,
} satisfies Meta;

function createWithdrawStory(scenario) {
  return {
    args: { scenario: { ...deletionPending, ...scenario } },
    play: createButtonPlay('profile.pending.withdraw'),
  };
}

export const Pending = { args: { scenario: deletionPending } };

export const OrderStillBooked = {
  args: { scenario: { ...deletionPending, data: { orders: [imminentOrder] } } },
};

export const Withdrawing = createWithdrawStory({
  configureServer: server => server.onDelete('/me/deletion').reply(neverReply),
});

export const Offline = createWithdrawStory({ isConnected: false });
