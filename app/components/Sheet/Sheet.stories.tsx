import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Button } from '@app/components/Button';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';

import { Sheet } from '.';

export default { title: 'Components/Sheet' } satisfies Meta;

export const WithFooter: StoryObj = {
  render: () => (
    <Sheet
      isVisible
      title="Pick a time"
      footer={<Button label="Choose" onPress={fn()} />}
      onDismiss={fn()}
    >
      <ListSection>
        <ListRow title="9 – 11 am" onPress={fn()} />
        <ListRow title="11 am – 1 pm" onPress={fn()} />
      </ListSection>
    </Sheet>
  ),
};
