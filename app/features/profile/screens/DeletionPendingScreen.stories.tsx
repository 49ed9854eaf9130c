import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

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
    play: async ({ loaded: { t }, userEvent }) => {
      await userEvent.click(
        await screen.findByRole('button', {
          name: t('profile.pending.withdraw'),
        }),
      );
    },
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
