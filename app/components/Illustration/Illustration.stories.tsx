import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { IconIllustration, ScrapIllustration } from '.';

export default { title: 'Components/Illustration' } satisfies Meta;

export const Scrap: StoryObj = { render: () => <ScrapIllustration /> };

export const WithIcon: StoryObj = {
  render: () => <IconIllustration icon="home-map-marker" />,
};
