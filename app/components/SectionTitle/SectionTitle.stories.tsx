import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { TextButton } from '@app/components/Button';

import { SectionTitle } from '.';

export default { title: 'Components/SectionTitle' } satisfies Meta;

export const WithAction: StoryObj = {
  render: () => (
    <SectionTitle
      title="Address"
      trailing={<TextButton label="Add new" onPress={fn()} />}
    />
  ),
};
