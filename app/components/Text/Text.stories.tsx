import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { typography } from '@app/theme';

import { Text } from '.';

export default { title: 'Components/Text' } satisfies Meta;

export const Variants: StoryObj = {
  render: () => (
    <>
      {Object.keys(typography).map(variant => (
        <Text key={variant} variant={variant}>
          {variant} ₹1,20,000 तराज़ू
        </Text>
      ))}
    </>
  ),
};
