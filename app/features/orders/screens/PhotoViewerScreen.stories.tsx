import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { createButtonPlay } from '@app/testing/createButtonPlay';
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
  play: createButtonPlay('orders.photos.zoom'),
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
