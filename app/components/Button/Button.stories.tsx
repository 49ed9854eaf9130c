import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Button, ButtonRow, IconButton, TextButton } from '.';

export default { title: 'Components/Button' } satisfies Meta;

export const Variants: StoryObj = {
  render: () => (
    <>
      <Button label="Book pickup" icon="truck-outline" onPress={fn()} />
      <Button label="Use my location" variant="tonal" onPress={fn()} />
      <ButtonRow>
        <Button label="Keep it" variant="neutral" onPress={fn()} />
        <Button label="Delete" variant="destructive" onPress={fn()} />
      </ButtonRow>
      <TextButton label="Search" icon="magnify" onPress={fn()} />
      <IconButton label="Share" icon="share-variant-outline" onPress={fn()} />
    </>
  ),
};

export const Busy: StoryObj = {
  render: () => <Button label="Submit" isBusy onPress={fn()} />,
};

export const Disabled: StoryObj = {
  render: () => <Button label="Reschedule" isDisabled onPress={fn()} />,
};
