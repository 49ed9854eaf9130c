import { ScrollView } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@app/components/Text';
import { renderComponent } from '@app/testing/renderApp';

import { ScreenLayout } from '.';

test('keeps the focused input clear of the footer that rides on the keyboard', async () => {
  await renderComponent(
    <ScreenLayout footer={<Text>Submit</Text>}>
      <Text>Notes</Text>
    </ScreenLayout>,
  );

  fireEvent(screen.getByText('Submit'), 'layout', {
    nativeEvent: { layout: { height: 120 } },
  });

  expect(
    screen.UNSAFE_getByType(ScrollView).props.bottomOffset,
  ).toBeGreaterThan(120);
});
