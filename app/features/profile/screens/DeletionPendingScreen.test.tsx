import { screen } from '@testing-library/react-native';

import { seller } from '@app/testing/fixtures';
import { renderApp } from '@app/testing/renderApp';

import { deletionPending, imminentOrder } from '../testing/scenarios';

test('shows the due date instead of Home', async () => {
  await renderApp(deletionPending);

  expect(screen.getByText('9 February 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book pickup' })).toBeNull();
});

test('says that an order too close to cancel is still booked', async () => {
  await renderApp({ ...deletionPending, data: { orders: [imminentOrder] } });

  expect(screen.getByText('Today, 11 am – 1 pm')).toBeOnTheScreen();
  expect(screen.getByText(/so we'll still come/)).toBeOnTheScreen();
});

test('withdrawal leads to Home', async () => {
  const { user, server } = await renderApp(deletionPending);
  server.onDelete('/me/deletion').reply(200, seller);

  await user.press(screen.getByRole('button', { name: 'Withdraw request' }));

  expect(
    await screen.findByRole('button', { name: 'Book pickup' }),
  ).toBeOnTheScreen();
});

test('withdrawal is refused offline', async () => {
  const { user } = await renderApp({ ...deletionPending, isConnected: false });

  await user.press(screen.getByRole('button', { name: 'Withdraw request' }));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('signing out leaves the request in place', async () => {
  const { user, server } = await renderApp(deletionPending);

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  expect(server.history.delete).toEqual([]);
});
