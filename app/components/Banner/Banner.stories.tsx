import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Banner, RequestErrorBanner } from '.';

export default { title: 'Components/Banner' } satisfies Meta;

export const Notice: StoryObj = {
  render: () => (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message="These rates may be outdated."
    />
  ),
};

export const FailedRequest: StoryObj = {
  render: () => (
    <RequestErrorBanner error={{ code: 'timeout' }} onRetry={fn()} />
  ),
};
