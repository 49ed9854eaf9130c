import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { sizes } from '@app/theme';

import { SkeletonList } from '.';

export default { title: 'Components/Skeleton' } satisfies Meta;

export const List: StoryObj = {
  render: () => <SkeletonList rowCount={4} leadingSize={sizes.largeTile} />,
};
