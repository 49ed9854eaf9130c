import type { Meta } from '@storybook/react-native-web-vite';

import { ListRow } from '@app/components/ListRow';

import { GroupedRow } from './GroupedRow';
import { ScreenList } from './ScreenList';

export default { title: 'Components/ScreenList' } satisfies Meta;

const names = ['Newspaper', 'Books', 'Office paper'];

export const Grouped = () => (
  <ScreenList
    data={names}
    renderItem={({ item, index }) => (
      <GroupedRow isFirst={index === 0} isLast={index === names.length - 1}>
        <ListRow title={item} />
      </GroupedRow>
    )}
  />
);
