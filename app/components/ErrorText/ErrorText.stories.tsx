import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { ErrorText } from '.';

export default { title: 'Components/ErrorText' } satisfies Meta;

export const Default: StoryObj = {
  render: () => <ErrorText message="Add at least one photo." />,
};
