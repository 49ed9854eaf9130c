import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { neverReply } from '@app/testing/createMockServer';
import { ScreenStory } from '@app/testing/ScreenStory';

import { profile } from '../testing/scenarios';

export default {
  title: 'Screens/Profile',
  component: ScreenStory,
} satisfies Meta;

/** A story that presses, in order, the buttons whose names start with the texts of `keys`. */
function createPressStory(keys, scenario = {}) {
  return {
    args: { scenario: { ...profile, ...scenario } },
    play: async ({ loaded: { t }, userEvent }) => {
      for (const key of keys) {
        await userEvent.click(
          await screen.findByRole('button', {
            name: name => name.startsWith(t(key)),
          }),
        );
      }
    },
  };
}

export const Settings = { args: { scenario: profile } };

export const Language = createPressStory(['profile.language']);

export const Exporting = createPressStory(['profile.dataExport.action'], {
  configureServer: server => server.onGet('/me/export').reply(neverReply),
});

export const ExportOffline = createPressStory(['profile.dataExport.action'], {
  isCached: true,
  isConnected: false,
});

export const ConfirmSignOut = createPressStory(['profile.signOut.action']);

export const ConfirmDeletion = createPressStory(['profile.deletion.action']);

export const DeletionOffline = createPressStory(
  ['profile.deletion.action', 'profile.deletion.confirm'],
  { isCached: true, isConnected: false },
);
