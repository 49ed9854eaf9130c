import { screen } from '@testing-library/react-native';

import { refuse, stopReplying } from '@app/testing/createMockServer';
import {
  completedOrder,
  confirmedOrder,
  pendingOrder,
} from '@app/testing/fixtures';
import { advanceTime, renderApp } from '@app/testing/renderApp';

const getButton = name => screen.getByRole('button', { name });
const data = { orders: [pendingOrder, confirmedOrder, completedOrder] };

describe('the area', () => {
  test('is named in the header', async () => {
    await renderApp();

    expect(getButton('Pickup area: Indiranagar')).toBeOnTheScreen();
  });

  test('is changed by pressing it', async () => {
    const { user } = await renderApp();

    await user.press(getButton(/^Pickup area/));

    expect(await screen.findByText('Koramangala')).toBeOnTheScreen();
  });

  test('has an explanation once it is retired', async () => {
    await renderApp({ user: { areaId: 'retired-area' } });

    expect(screen.getByText(/stopped picking up/)).toBeOnTheScreen();
  });

  test('is not called retired while the areas are unknown', async () => {
    await renderApp({ isConnected: false });

    expect(screen.queryByText(/stopped picking up/)).toBeNull();
  });
});

describe('the pickup card', () => {
  test('shows the soonest open order', async () => {
    await renderApp({ data });

    expect(getButton(/Next pickup/)).toHaveTextContent(
      /Confirmed.*Tomorrow, 11 am – 1 pm.*Paper, Cardboard · quoted ₹310/,
    );
  });

  test('opens the order', async () => {
    const { user } = await renderApp({ data });

    await user.press(getButton(/Next pickup/));

    expect(
      await screen.findByRole('heading', { name: 'Order TZ-4K7M2' }),
    ).toBeOnTheScreen();
  });

  test('uses the day in India when the UTC day differs', async () => {
    await renderApp({ data, now: '2027-01-10T19:00:00Z' });

    expect(screen.getByText('Today, 11 am – 1 pm')).toBeOnTheScreen();
  });

  test('does not call an overdue order the next pickup', async () => {
    await renderApp({ data, now: '2027-01-20T09:00:00+05:30' });

    expect(screen.getByText('Still to be picked up')).toBeOnTheScreen();
  });

  test('follows a live confirmation', async () => {
    const app = await renderApp({ data: { orders: [pendingOrder] } });

    app.data.orders = [{ ...pendingOrder, status: 'confirmed', quotedInr: 96 }];
    app.sendLiveEvent({ type: 'order.changed', orderId: pendingOrder.id });
    await advanceTime();

    expect(getButton(/Next pickup/)).toHaveTextContent(/Confirmed.*quoted ₹96/);
  });

  test('explains the service when no order is open', async () => {
    await renderApp({ data: { orders: [completedOrder] } });

    expect(
      screen.getByRole('heading', { name: 'How it works' }),
    ).toBeOnTheScreen();
  });

  test('reports a failed first load', async () => {
    await renderApp({
      configureServer: server =>
        server.onGet('/orders').reply(...refuse(503, 'service_unavailable')),
    });

    expect(
      screen.getByText("We couldn't load your pickups."),
    ).toBeOnTheScreen();
  });
});

describe('the tiles', () => {
  test.each([
    [/My orders/, /2 open/],
    [/Addresses/, /2 saved/],
    [/^Paper$/, /₹12–14\/kg/],
    [/^Cardboard$/, /₹8\/kg/],
    [/^E-waste$/, /₹15–28\/kg/],
    [/^Appliances$/, /per piece/],
  ])('%s shows %s', async (name, figure) => {
    await renderApp({ data });

    expect(getButton(name)).toHaveTextContent(figure);
  });

  test('a category opens its rate list', async () => {
    const { user } = await renderApp();

    await user.press(getButton(/Iron, steel/));

    expect(await screen.findByText('Steel utensils')).toBeOnTheScreen();
  });
});

test('a warm cache renders while no request is answered', async () => {
  await renderApp({ data, isCached: true, configureServer: stopReplying });

  expect(getButton(/Next pickup/)).toBeOnTheScreen();
  expect(screen.getByText('₹12–14/kg')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('cached rates are marked as outdated while offline', async () => {
  await renderApp({ isCached: true, isConnected: false });

  expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
});

test('the first load shows skeletons for the pickup and the rates', async () => {
  await renderApp({ configureServer: stopReplying });

  expect(screen.getAllByRole('progressbar')).toHaveLength(2);
});
