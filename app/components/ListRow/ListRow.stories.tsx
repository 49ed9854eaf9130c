import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { IconTile } from '@app/components/IconTile';
import { ListSection } from '@app/components/ListSection';
import { tileColors } from '@app/theme';

import { ListRow, RadioIndicator } from '.';

export default { title: 'Components/ListRow' } satisfies Meta;

export const Link: StoryObj = {
  render: () => (
    <ListSection>
      <ListRow
        title="Area"
        value="Indiranagar"
        leading={
          <IconTile icon="map-marker-outline" color={tileColors.green} />
        }
        hasChevron
        onPress={fn()}
      />
    </ListSection>
  ),
};

export const Radio: StoryObj = {
  render: () => (
    <ListSection role="radiogroup" header="Address">
      <ListRow
        role="radio"
        aria-checked
        title="Home"
        subtitle="42, 5th Cross"
        leading={<RadioIndicator isSelected />}
        onPress={fn()}
      />
      <ListRow
        role="radio"
        aria-checked={false}
        title="Shop"
        subtitle="7, Market Road"
        leading={<RadioIndicator isSelected={false} />}
        onPress={fn()}
      />
    </ListSection>
  ),
};
