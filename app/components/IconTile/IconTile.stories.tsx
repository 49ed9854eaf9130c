import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { categories } from '@app/testing/fixtures';
import { tileColors } from '@app/theme';

import { CategoryTile, IconTile } from '.';

export default { title: 'Components/IconTile' } satisfies Meta;

export const Glyph: StoryObj = {
  render: () => <IconTile icon="map-marker-outline" color={tileColors.green} />,
};

export const Category: StoryObj = {
  render: () => <CategoryTile category={categories[0]} size="largeTile" />,
};

export const CategoryWithoutImage: StoryObj = {
  render: () => (
    <CategoryTile category={{ color: tileColors.teal }} size="largeTile" />
  ),
};
