import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Text } from '@app/components/Text';

import { Touchable } from '.';

export default { title: 'Components/Touchable' } satisfies Meta;

export const Default: StoryObj = {
  render: () => (
    <Touchable onPress={fn()}>
      <Text>Press here</Text>
    </Touchable>
  ),
};
