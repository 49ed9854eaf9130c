import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { neverReply, refuse } from '@app/testing/createMockServer';
import { homeAddress, shopAddress } from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

import { addressList, longAddress } from '../testing/scenarios';

export default {
  title: 'Screens/Addresses',
  component: ScreenStory,
} satisfies Meta;

function createStory(scenario) {
  return { args: { scenario: { ...addressList, ...scenario } } };
}

async function openDeleteDialog({ loaded: { t }, userEvent }) {
  const name = t('addresses.deleteNamed', {
    label: t('addresses.labels.Home'),
  });
  await userEvent.click(await screen.findByRole('button', { name }));
}

function createDeleteStory(reply) {
  return {
    ...createStory({
      configureServer: server => server.onDelete().reply(reply),
    }),
    play: async context => {
      await openDeleteDialog(context);
      await context.userEvent.click(
        await screen.findByTestId('dialog-confirm'),
      );
    },
  };
}

export const List = createStory({
  data: { addresses: [homeAddress, shopAddress, longAddress] },
});

export const Empty = createStory({ data: { addresses: [] } });

export const Loading = createStory({
  configureServer: server => server.onGet('/addresses').reply(neverReply),
});

export const LoadFailed = createStory({
  configureServer: server =>
    server.onGet('/addresses').reply(...refuse(503, 'service_unavailable')),
});

export const Offline = createStory({ isCached: true, isConnected: false });

export const ConfirmDeletion = { ...createStory({}), play: openDeleteDialog };

export const Deleting = createDeleteStory(neverReply);

export const InUse = createDeleteStory(() => refuse(409, 'address_in_use'));
