import { Modal } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@app/testing/renderApp';

import { Dialog } from '.';

async function pressHardwareBack({ isBusy }) {
  const onDismiss = jest.fn();
  await renderComponent(
    <Dialog
      isVisible
      title="Delete this address?"
      confirm={{ label: 'Delete', onPress: jest.fn(), isBusy }}
      dismissLabel="Keep it"
      onDismiss={onDismiss}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  return onDismiss;
}

test("Android's back button dismisses it", async () => {
  expect(await pressHardwareBack({ isBusy: false })).toHaveBeenCalledTimes(1);
});

test('it stays open while its action is running', async () => {
  expect(await pressHardwareBack({ isBusy: true })).not.toHaveBeenCalled();
});
