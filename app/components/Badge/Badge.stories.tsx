import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Badge } from '.';

export default { title: 'Components/Badge' } satisfies Meta;

export const Tones: StoryObj = {
  render: () => (
    <>
      <Badge label="Pending" tone="warning" icon="clock-outline" />
      <Badge label="Confirmed" tone="info" icon="check" />
      <Badge label="Completed" tone="success" icon="check-all" />
      <Badge label="Cancelled" tone="error" icon="close" />
    </>
  ),
};
