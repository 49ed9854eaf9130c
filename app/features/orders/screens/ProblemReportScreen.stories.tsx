import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { createButtonPlay } from '@app/testing/createButtonPlay';
import { neverReply } from '@app/testing/createMockServer';
import { ScreenStory } from '@app/testing/ScreenStory';

import { createReportScenario } from '../testing/scenarios';

export default {
  title: 'Screens/Problem report',
  component: ScreenStory,
  args: { scenario: createReportScenario() },
} satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

function selectTypeAndPress(labelKey: string): Story['play'] {
  return async ({ loaded: { t }, userEvent }) => {
    await userEvent.click(
      await screen.findByRole('radio', {
        name: t('orders.problem.types.weight'),
      }),
    );
    await userEvent.click(screen.getByRole('button', { name: t(labelKey) }));
  };
}

export const Blank: Story = {};

export const MissingType: Story = {
  play: createButtonPlay('orders.problem.send'),
};

export const Sending: Story = {
  args: {
    scenario: createReportScenario({
      configureServer: server => server.onPost(/reports$/).reply(neverReply),
    }),
  },
  play: selectTypeAndPress('orders.problem.send'),
};

export const Offline: Story = {
  args: {
    scenario: createReportScenario({ isCached: true, isConnected: false }),
  },
  play: selectTypeAndPress('orders.problem.send'),
};

export const Discard: Story = { play: selectTypeAndPress('common.close') };
