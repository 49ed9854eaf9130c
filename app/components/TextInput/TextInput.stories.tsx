import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { ListSection } from '@app/components/ListSection';

import { SearchField, TextField } from '.';

export default { title: 'Components/TextInput' } satisfies Meta;

export const Fields: StoryObj = {
  render: () => (
    <ListSection>
      <TextField label="House and street" defaultValue="42, 5th Cross" />
      <TextField
        label="Pincode"
        defaultValue="56003"
        error="A pincode has 6 digits."
      />
      <TextField label="Notes" placeholder="Floor, gate code" multiline />
    </ListSection>
  ),
};

export const Search: StoryObj = {
  render: () => (
    <SearchField label="Search rates" value="gatta" onChangeText={fn()} />
  ),
};
