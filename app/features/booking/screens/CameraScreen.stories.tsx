import { useEffect } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { ScreenStory } from '@app/testing/ScreenStory';

import { createBookingScenario, createDraftPhotos } from '../testing/fixtures';

export default {
  title: 'Screens/Camera',
  component: ScreenStory,
} satisfies Meta;

function createStory(scenario = {}): StoryObj<typeof ScreenStory> {
  const routes = [{ name: 'BookPickup' }, { name: 'Camera' }];
  return { args: { scenario: createBookingScenario({ routes, ...scenario }) } };
}

function createPermissionStory(status) {
  const camera = {
    hasPermission: () => false,
    requestPermission: async () => status,
  };
  return createStory({ services: { camera } });
}

function FailingViewfinder({ onError }) {
  useEffect(() => onError(), [onError]);
  return null;
}

export const Ready = createStory();

export const WithPhotos = createStory({
  draft: { photos: createDraftPhotos(2) },
});

export const CaptureFailed = {
  ...createStory({
    services: {
      photoFiles: {
        saveCompressedPhoto: () => Promise.reject(new Error('Disk full.')),
      },
    },
  }),
  play: async ({ loaded: { t }, userEvent }) => {
    await userEvent.click(
      await screen.findByRole('button', { name: t('booking.camera.shutter') }),
    );
    await screen.findByText(t('booking.camera.captureFailed'));
  },
};

export const PermissionDenied = createPermissionStory('denied');

export const PermissionBlocked = createPermissionStory('blocked');

export const Unavailable = createStory({
  services: { camera: { Viewfinder: FailingViewfinder } },
});
