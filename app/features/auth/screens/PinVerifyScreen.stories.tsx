import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { neverReply, refuse } from '@app/testing/createMockServer';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  createDelayState,
  pinIncorrect,
  pinSent,
  pinVerify,
} from '../testing/scenarios';

export default {
  title: 'Screens/PIN verify',
  component: ScreenStory,
} satisfies Meta;

function createTypingStory(pin, replyToVerify = neverReply, scenario = {}) {
  return {
    args: {
      scenario: {
        ...pinVerify,
        configureServer: server =>
          server.onPost('/auth/verify').reply(replyToVerify),
        ...scenario,
      },
    },
    play: async ({ loaded: { t }, userEvent }) => {
      await userEvent.type(
        await screen.findByLabelText(t('auth.pin.label')),
        pin,
      );
    },
  };
}

export const Typing = createTypingStory('481');

export const Verifying = createTypingStory('481926');

export const Incorrect = createTypingStory('481926', () => pinIncorrect);

export const Expired = createTypingStory(
  '481926',
  () => refuse(422, 'pin_expired'),
  { storedState: {} },
);

export const Offline = createTypingStory('481926', neverReply, {
  isConnected: false,
});

export const Locked = {
  args: {
    scenario: { ...pinVerify, storedState: createDelayState('lock', 900) },
  },
};

export const Resent = {
  args: {
    scenario: {
      ...pinVerify,
      storedState: {},
      configureServer: server =>
        server.onPost('/auth/request-code').reply(...pinSent),
    },
  },
  play: async ({ loaded: { t }, userEvent }) => {
    await userEvent.click(
      await screen.findByRole('button', { name: t('auth.pin.resend') }),
    );
    await screen.findByText(t('auth.pin.resent'));
  },
};
