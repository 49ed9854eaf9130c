import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Button } from '@app/components/Button';

import { Backdrop, Overlay } from '.';

export default { title: 'Components/Overlay' } satisfies Meta;

export const WithBackdrop: StoryObj = {
  render: () => (
    <Overlay isVisible label="Example" onDismiss={fn()}>
      <Backdrop onPress={fn()} />
      <Button label="Close" onPress={fn()} />
    </Overlay>
  ),
};
