import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { createOrderPhoto, pendingOrder } from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

import { createViewerScenario, largeOrder } from '../testing/scenarios';

export default {
  title: 'Screens/Photo viewer',
  component: ScreenStory,
} satisfies Meta;
type Story = StoryObj<typeof ScreenStory>;

export const FivePhotos: Story = {
  args: { scenario: createViewerScenario(largeOrder, 1) },
};

export const Zoomed: Story = {
  ...FivePhotos,
  play: async ({ loaded: { t }, userEvent }) => {
    await userEvent.click(
      await screen.findByRole('button', { name: t('orders.photos.zoom') }),
    );
  },
};

export const LoadFailed: Story = {
  args: {
    scenario: createViewerScenario(
      {
        ...pendingOrder,
        photos: [
          { ...createOrderPhoto(0), url: 'data:image/jpeg;base64,AA==' },
        ],
      },
      0,
    ),
  },
};
