import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Button } from '@app/components/Button';

import { useToast } from '.';

export default { title: 'Components/Toast' } satisfies Meta;

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Address saved')} />;
}

export const Default: StoryObj = {
  render: () => <SaveButton />,
  play: async ({ canvas, userEvent }) => {
    await userEvent.click(await canvas.findByText('Save'));
  },
};
