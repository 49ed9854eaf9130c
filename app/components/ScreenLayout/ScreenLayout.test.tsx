import { ScrollView } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@app/components/Text';
import { renderComponent } from '@app/testing/renderApp';
import { setFontScale } from '@app/testing/setFontScale';

import { ScreenLayout } from '.';

test('keeps the focused input clear of the footer above the keyboard', async () => {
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

test('with large text, the footer leaves most of the window to the content', async () => {
  setFontScale(2);

  await renderComponent(
    <ScreenLayout footer={<Text>Submit</Text>}>
      <Text>Notes</Text>
    </ScreenLayout>,
  );

  const [, footer] = screen.UNSAFE_getAllByType(ScrollView);
  expect(footer.props.style.maxHeight).toBeLessThan(844 / 2);
});
