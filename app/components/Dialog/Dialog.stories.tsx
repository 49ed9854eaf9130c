import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Dialog } from '.';

export default { title: 'Components/Dialog' } satisfies Meta;

export const Confirmation: StoryObj = {
  render: () => (
    <Dialog
      isVisible
      title="Delete this address?"
      message="42, 5th Cross, Indiranagar 560038"
      confirm={{ label: 'Delete', isDestructive: true, onPress: fn() }}
      dismissLabel="Keep it"
      onDismiss={fn()}
    />
  ),
};
