import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Icon } from '.';

export default { title: 'Components/Icon' } satisfies Meta;

export const Default: StoryObj = {
  render: () => <Icon name="truck-outline" color="primary" />,
};
