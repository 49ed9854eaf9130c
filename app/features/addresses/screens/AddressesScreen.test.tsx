import { act, screen } from '@testing-library/react-native';

import { neverReply, refuse } from '@app/testing/createMockServer';
import { homeAddress } from '@app/testing/fixtures';
import { advanceTime, renderApp } from '@app/testing/renderApp';

import { addressList } from '../testing/scenarios';

const HOME_LINE = '42, 5th Cross, Indiranagar 560038';

function renderHomeAddress(deleteReply = [204], scenario = {}) {
  return renderApp({
    ...addressList,
    data: { addresses: [homeAddress] },
    configureServer: server =>
      server.onDelete(`/addresses/${homeAddress.id}`).reply(...deleteReply),
    ...scenario,
  });
}

async function deleteHome({ user }) {
  await user.press(screen.getByRole('button', { name: 'Delete Home' }));
  await user.press(screen.getByTestId('dialog-confirm'));
  await advanceTime();
}

test('shows a skeleton on the first load', async () => {
  await renderApp({
    ...addressList,
    configureServer: server => server.onGet('/addresses').reply(neverReply),
  });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('offers a retry when nothing is cached', async () => {
  await renderApp({
    ...addressList,
    configureServer: server => server.onGet('/addresses').networkError(),
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('shows cached addresses offline, with a banner', async () => {
  await renderApp({ ...addressList, isCached: true, isConnected: false });

  expect(screen.getByText(HOME_LINE)).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('translates preset labels and the area', async () => {
  await renderApp({ ...addressList, language: 'hi' });

  expect(screen.getByText('घर')).toBeOnTheScreen();
  expect(screen.getByText('42, 5th Cross, इंदिरानगर 560038')).toBeOnTheScreen();
});

test('Edit opens the form with the address', async () => {
  const { user } = await renderApp(addressList);

  await user.press(screen.getByRole('button', { name: 'Edit Shop' }));

  expect(screen.getByLabelText('House and street')).toHaveDisplayValue(
    '7, Market Road',
  );
});

describe('deletion', () => {
  test('of the last address shows the empty state', async () => {
    await deleteHome(await renderHomeAddress());

    expect(
      screen.getByRole('heading', { name: 'No addresses yet' }),
    ).toBeOnTheScreen();
  });

  test('sends nothing until it is confirmed', async () => {
    const { user, server } = await renderHomeAddress();

    await user.press(screen.getByRole('button', { name: 'Delete Home' }));
    await user.press(screen.getByRole('button', { name: 'Keep it' }));

    expect(server.history.delete).toEqual([]);
  });

  test('of an address in use is refused with a message', async () => {
    await deleteHome(await renderHomeAddress(refuse(409, 'address_in_use')));

    expect(
      screen.getByText(/An open pickup uses this address/),
    ).toBeOnTheScreen();
    expect(screen.getByText(HOME_LINE)).toBeOnTheScreen();
  });

  test('of an address that is already gone removes it from the list', async () => {
    const app = await renderHomeAddress(refuse(404, 'not_found'));
    app.data.addresses = [];

    await deleteHome(app);

    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });

  test('offline is not queued', async () => {
    const app = await renderHomeAddress([204], {
      isCached: true,
      isConnected: false,
    });
    await deleteHome(app);

    act(() => app.setConnected(true));
    await advanceTime();

    expect(app.server.history.delete).toEqual([]);
  });
});
