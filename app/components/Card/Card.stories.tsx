import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Text } from '@app/components/Text';

import { Card } from '.';

export default { title: 'Components/Card' } satisfies Meta;

export const Default: StoryObj = {
  render: () => (
    <Card>
      <Text>Tomorrow, 11 am – 1 pm</Text>
    </Card>
  ),
};
