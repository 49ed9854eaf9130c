import { screen } from '@testing-library/react-native';

import { renderComponent } from '@app/testing/renderApp';

import { Button, IconButton } from '.';

test('a busy button reports its state and ignores presses', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(
    <Button label="Submit" isBusy onPress={onPress} />,
  );

  await user.press(screen.getByRole('button', { name: 'Submit', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a disabled button reports its state', async () => {
  await renderComponent(
    <Button label="Cancel" isDisabled onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('an icon button is named by its label', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(
    <IconButton icon="close" label="Close" onPress={onPress} />,
  );

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
