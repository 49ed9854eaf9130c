import type { StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

/** A story's play function that presses the buttons labelled by `labelKeys`, in turn. */
export function createButtonPlay(...labelKeys: string[]): StoryObj['play'] {
  return async ({ loaded: { t }, userEvent }) => {
    for (const labelKey of labelKeys) {
      await userEvent.click(
        await screen.findByRole('button', { name: t(labelKey) }),
      );
    }
  };
}
