import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Chip } from '.';

export default { title: 'Components/Chip' } satisfies Meta;

export const Selected: StoryObj = {
  render: () => (
    <Chip role="checkbox" label="Paper" isSelected onPress={fn()} />
  ),
};

export const Unselected: StoryObj = {
  render: () => (
    <Chip role="checkbox" label="Plastic" isSelected={false} onPress={fn()} />
  ),
};
