import { Image } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { Icon } from '@app/components/Icon';
import { categories } from '@app/testing/fixtures';
import { renderComponent } from '@app/testing/renderApp';

import { CategoryTile } from '.';

test("shows a bundled glyph until the category's image loads", async () => {
  await renderComponent(<CategoryTile category={categories[0]} />);
  expect(screen.UNSAFE_queryByType(Icon)).not.toBeNull();

  fireEvent(screen.UNSAFE_getByType(Image), 'load');

  expect(screen.UNSAFE_queryByType(Icon)).toBeNull();
});
