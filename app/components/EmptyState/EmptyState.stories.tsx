import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { ScrapIllustration } from '@app/components/Illustration';

import { EmptyState, ErrorState } from '.';

export default { title: 'Components/EmptyState' } satisfies Meta;

export const Empty: StoryObj = {
  render: () => (
    <EmptyState
      illustration={<ScrapIllustration />}
      title="No pickups yet"
      message="Book a pickup and we'll come to you."
      action={{ label: 'Book pickup', onPress: fn() }}
    />
  ),
};

export const Offline: StoryObj = {
  render: () => <ErrorState error={{ code: 'offline' }} onRetry={fn()} />,
};

export const ServerError: StoryObj = {
  render: () => (
    <ErrorState error={{ code: 'service_unavailable' }} onRetry={fn()} />
  ),
};
