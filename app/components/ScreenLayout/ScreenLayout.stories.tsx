import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Button } from '@app/components/Button';

import { LargeTitle, ScreenLayout } from '.';

export default { title: 'Components/ScreenLayout' } satisfies Meta;

export const WithFooter: StoryObj = {
  render: () => (
    <ScreenLayout footer={<Button label="Book pickup" onPress={fn()} />}>
      <LargeTitle title="My orders" />
    </ScreenLayout>
  ),
};
