import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { ListRow } from '@app/components/ListRow';

import { ListSection } from '.';

export default { title: 'Components/ListSection' } satisfies Meta;

export const Default: StoryObj = {
  render: () => (
    <ListSection
      header="Paper"
      footer="Final price is set on weighing at your door."
    >
      <ListRow title="Newspaper" value="₹14 / kg" />
      <ListRow title="Books" value="₹12 / kg" />
    </ListSection>
  ),
};

export const WithError: StoryObj = {
  render: () => (
    <ListSection header="Date and time" error="Pick a time.">
      <ListRow title="No time chosen" />
    </ListSection>
  ),
};
