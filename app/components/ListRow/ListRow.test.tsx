import { screen } from '@testing-library/react-native';

import { renderComponent } from '@app/testing/renderApp';
import { setFontScale } from '@app/testing/setFontScale';

import { ListRow } from '.';

test.each([1, 2])(
  'names the row by its title and value at font scale %d',
  async fontScale => {
    setFontScale(fontScale);

    await renderComponent(
      <ListRow title="Area" value="Indiranagar" onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button')).toHaveTextContent('AreaIndiranagar');
  },
);
