import { RefreshControl } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';

import {
  neverReply,
  refuse,
  stopReplying,
} from '@app/testing/createMockServer';
import {
  cancelledOrder,
  completedOrder,
  confirmedOrder,
  pendingOrder,
} from '@app/testing/fixtures';
import { advanceTime, renderApp } from '@app/testing/renderApp';
import { TestApp } from '@app/testing/TestApp';

import {
  createListScenario,
  createOrderHistory,
  orderInEachStatus,
} from '../testing/scenarios';
import { startWithLongHistory } from '../testing/startWithLongHistory';

const renderOrders = (orders, scenario) =>
  renderApp(createListScenario(orders, scenario));

async function scrollToEndOfFirstPage({ user }) {
  await user.scrollTo(screen.getByTestId('order-list'), { y: 1400 });
  await advanceTime();
}

describe('rows', () => {
  test('are grouped by status', async () => {
    await renderOrders(orderInEachStatus);

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['My orders', 'Pending', 'Confirmed', 'Completed', 'Cancelled']);
  });

  test.each([
    ['pending', pendingOrder, /Thu, 14 Jan.*3 – 5 pm · Cardboard/],
    [
      'confirmed',
      confirmedOrder,
      /Tomorrow.*11 am – 1 pm · Paper \+1.*₹310.*quoted/,
    ],
    ['completed', completedOrder, /Sat, 2 Jan.*Paper \+1 · Home.*₹688.*final/],
    ['cancelled', cancelledOrder, /Wed, 2 Dec 2026.*Cardboard · Shop/],
  ])('summarize a %s order', async (_status, order, expectedText) => {
    await renderOrders([order]);

    expect(screen.getByTestId('order-row')).toHaveTextContent(expectedText);
  });

  test('omit the quote of a cancelled order', async () => {
    await renderOrders([{ ...cancelledOrder, quotedInr: 310 }]);

    expect(screen.getByTestId('order-row')).not.toHaveTextContent(/₹/);
  });

  test('load the thumbnail, not the full photo', async () => {
    await renderOrders([pendingOrder]);

    expect(
      screen.getByTestId('thumbnail', { includeHiddenElements: true }),
    ).toHaveProp('source', {
      uri: pendingOrder.photos[0].thumbnailUrl,
    });
  });

  test('open their order', async () => {
    const { user } = await renderOrders([pendingOrder]);

    await user.press(screen.getByTestId('order-row'));

    expect(
      await screen.findByRole('heading', { name: 'Order TZ-7H2Q9' }),
    ).toBeOnTheScreen();
  });
});

describe('totals', () => {
  test('use Indian grouping', async () => {
    const summary = {
      completedOrderCount: 9,
      totalEarningsInr: 120000,
      soldWeightKg: 1260.5,
    };

    await renderOrders([completedOrder], { data: { summary } });

    expect(screen.getByLabelText('Earned: ₹1,20,000')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Sold for recycling: 1,260.5 kg'),
    ).toBeOnTheScreen();
  });

  test('are absent before the first completed order', async () => {
    await renderOrders([pendingOrder]);

    expect(screen.queryByText('Earned')).toBeNull();
  });
});

describe('paging', () => {
  const history = createOrderHistory(completedOrder, 21);

  test('an open order that is older than a page of history comes first', async () => {
    await renderOrders([...history, pendingOrder]);

    expect(screen.getAllByTestId('order-row')[0]).toHaveTextContent(
      /Thu, 14 Jan/,
    );
  });

  test('of 1,000 loaded orders, only the rows near the viewport are mounted', async () => {
    render(<TestApp runtime={await startWithLongHistory(1000)} />);

    expect((await screen.findAllByTestId('order-row')).length).toBeLessThan(20);
  });

  test('Show older appends the next page', async () => {
    const app = await renderOrders(history);
    await scrollToEndOfFirstPage(app);

    await app.user.press(
      screen.getByRole('button', { name: 'Show older completed orders' }),
    );

    expect(await screen.findByText('Sun, 13 Dec 2026')).toBeOnTheScreen();
  });

  test('a failed next page is explained in its row', async () => {
    const app = await renderOrders(history);
    await scrollToEndOfFirstPage(app);

    app.server.onGet('/orders').reply(...refuse(503, 'service_unavailable'));
    await app.user.press(
      screen.getByRole('button', { name: 'Show older completed orders' }),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /trouble at our end/,
    );
  });
});

describe('loading states', () => {
  test('a seller with no orders is offered a booking', async () => {
    await renderOrders([]);

    expect(
      screen.getByRole('heading', { name: 'No pickups yet' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book pickup' })).toBeEnabled();
  });

  test('an empty open list is not taken for no orders while the history loads', async () => {
    await renderOrders([], {
      configureServer: server =>
        server
          .onGet('/orders')
          .reply(({ params }) =>
            params.status === 'completed'
              ? neverReply()
              : [200, { results: [], next: null }],
          ),
    });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('a warm cache renders while no request is answered', async () => {
    await renderOrders(orderInEachStatus, {
      isCached: true,
      configureServer: stopReplying,
    });

    expect(screen.getAllByTestId('order-row')).toHaveLength(4);
  });

  test('cached orders are shown offline, with a notice', async () => {
    await renderOrders(orderInEachStatus, {
      isCached: true,
      isConnected: false,
    });

    expect(screen.getAllByTestId('order-row')).toHaveLength(4);
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test('a failed first load offers a retry', async () => {
    await renderOrders([], {
      configureServer: server =>
        server.onGet('/orders').reply(...refuse(503, 'service_unavailable')),
    });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('pull-to-refresh loads new orders', async () => {
    const app = await renderOrders([], { routes: [{ name: 'Orders' }] });

    app.data.orders = [pendingOrder];
    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );

    expect(await screen.findByTestId('order-row')).toBeOnTheScreen();
  });
});
