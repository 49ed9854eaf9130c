import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { neverReply } from '@app/testing/createMockServer';
import { ScreenStory } from '@app/testing/ScreenStory';

import { createDelayState, phoneEntry } from '../testing/scenarios';

export default {
  title: 'Screens/Phone entry',
  component: ScreenStory,
} satisfies Meta;

function createSubmitStory(phone, scenario = {}) {
  return {
    args: { scenario: { ...phoneEntry, ...scenario } },
    play: async ({ loaded: { t }, userEvent }) => {
      await userEvent.type(
        await screen.findByLabelText(t('auth.phone.label')),
        phone,
      );
      await userEvent.click(
        screen.getByRole('button', { name: t('auth.phone.submit') }),
      );
    },
  };
}

export const Welcome = { args: { scenario: phoneEntry } };

export const InvalidNumber = createSubmitStory('58765');

export const Submitting = createSubmitStory('9876543210', {
  configureServer: server =>
    server.onPost('/auth/request-code').reply(neverReply),
});

export const Offline = createSubmitStory('9876543210', { isConnected: false });

export const Locked = {
  args: {
    scenario: { ...phoneEntry, storedState: createDelayState('lock', 850) },
  },
};

export const RateLimited = {
  args: {
    scenario: {
      ...phoneEntry,
      storedState: createDelayState('rateLimit', 2400),
    },
  },
};

export const SessionExpired = {
  args: {
    scenario: {
      ...phoneEntry,
      storedState: {
        auth: { pinDelay: null, isSessionExpired: true, deletionDueAt: null },
      },
    },
  },
};
