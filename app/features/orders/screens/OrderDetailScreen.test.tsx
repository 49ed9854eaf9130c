import { screen } from '@testing-library/react-native';

import { stopReplying } from '@app/testing/createMockServer';
import {
  cancelledOrder,
  completedOrder,
  confirmedOrder,
  pendingOrder,
} from '@app/testing/fixtures';
import { advanceTime, renderApp, restartApp } from '@app/testing/renderApp';

import {
  createDetailScenario,
  createNewBookingScenario,
} from '../testing/scenarios';

const renderOrder = (order, scenario) =>
  renderApp(createDetailScenario(order, scenario));
const getButton = name => screen.getByRole('button', { name });

describe('content', () => {
  test.each([
    ['Pending', pendingOrder],
    ['Confirmed', confirmedOrder],
    ['Completed', completedOrder],
    ['Cancelled', cancelledOrder],
  ])('the status reads %s', async (status, order) => {
    await renderOrder(order);

    expect(screen.getByRole('status')).toHaveAccessibleName(
      `Status: ${status}`,
    );
  });

  test.each([
    ['slot', '11 am – 1 pm'],
    ['quote', '₹310'],
    ['estimated weight', 'about 8.5 kg'],
    ['address', /42, 5th Cross, Indiranagar 560038/],
    ['notes', 'Second floor, no lift.'],
  ])('a confirmed order shows its %s', async (_field, text) => {
    await renderOrder(confirmedOrder);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a pending order shows no amount', async () => {
    await renderOrder(pendingOrder);

    expect(screen.queryByText(/₹/)).toBeNull();
  });

  test('an item of a retired category keeps its name', async () => {
    await renderOrder(pendingOrder, { data: { categories: [] } });

    expect(screen.getByText('Cardboard')).toBeOnTheScreen();
  });

  test('the timeline lists the events, then the steps ahead', async () => {
    await renderOrder(confirmedOrder);

    const [booked, confirmed, upcoming] =
      screen.getAllByTestId('timeline-step');
    expect(booked).toHaveTextContent(/Booked.*9 Jan, 6:12 pm/);
    expect(confirmed).toHaveTextContent(/Confirmed.*9 Jan, 6:40 pm/);
    expect(upcoming).toHaveTextContent(/We weigh and pay you/);
  });

  test('the timeline of a cancelled order has no steps ahead', async () => {
    await renderOrder(cancelledOrder);

    expect(screen.getAllByTestId('timeline-step')).toHaveLength(2);
  });

  test("an operator's cancellation shows the reason as text", async () => {
    await renderOrder({
      ...cancelledOrder,
      cancelledBy: 'operator',
      cancelReason: '<b>Rain</b> $t(common.close)',
    });

    expect(screen.getByText('We cancelled this pickup')).toBeOnTheScreen();
    expect(
      screen.getByText('Reason: <b>Rain</b> $t(common.close)'),
    ).toBeOnTheScreen();
  });

  test('a live confirmation shows the quote', async () => {
    const app = await renderOrder(pendingOrder);

    app.data.orders = [
      { ...pendingOrder, status: 'confirmed', quotedInr: 96.5 },
    ];
    app.sendLiveEvent({ type: 'order.changed', orderId: pendingOrder.id });

    expect(await screen.findByText('₹96.50')).toBeOnTheScreen();
  });
});

describe('the collector', () => {
  test('can be called while the order is open', async () => {
    const openUrl = jest.fn().mockResolvedValue(undefined);
    const { user } = await renderOrder(confirmedOrder, {
      services: { system: { openUrl } },
    });

    await user.press(getButton('Call Ramesh'));

    expect(openUrl).toHaveBeenCalledWith('tel:+919000000001');
  });

  test('is named with no call button once the order is completed', async () => {
    await renderOrder(completedOrder);

    expect(screen.getByText('Ramesh')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call Ramesh' })).toBeNull();
  });
});

describe('the receipt', () => {
  test('shows quantity, rate and amount on each line', async () => {
    await renderOrder(completedOrder);

    expect(screen.getAllByTestId('receipt-line')[2]).toHaveTextContent(
      'Iron12.6 kg × ₹25₹315',
    );
  });

  test('counts per-piece items in pieces', async () => {
    const line = {
      name: 'Laptop',
      nameHi: null,
      unit: 'piece',
      quantity: 2,
      rateInr: 300,
      amountInr: 600,
    };

    await renderOrder({ ...completedOrder, receiptLines: [line] });

    expect(screen.getByText('2 pieces × ₹300')).toBeOnTheScreen();
  });

  test('shows the quote beside the final amount', async () => {
    await renderOrder(completedOrder);

    expect(screen.getByText('Quoted ₹640')).toBeOnTheScreen();
  });

  test('with no lines shows the total and the payment method', async () => {
    await renderOrder({
      ...completedOrder,
      receiptLines: [],
      paymentMethod: 'cash',
    });

    expect(screen.getByTestId('receipt-total')).toHaveTextContent(
      'TotalPaid in cash₹688',
    );
  });

  test('is shared as text', async () => {
    const shareText = jest.fn().mockResolvedValue(undefined);
    const { user } = await renderOrder(completedOrder, {
      services: { system: { shareText } },
    });

    await user.press(getButton('Share receipt'));

    expect(shareText.mock.calls[0][0].message.split('\n')).toEqual([
      'Tarazu receipt TZ-9R3D8',
      '2 January 2027',
      '',
      'Newspaper: 22 kg × ₹14 = ₹308',
      'Books: 6.5 kg × ₹10 = ₹65',
      'Iron: 12.6 kg × ₹25 = ₹315',
      '',
      'Total: ₹688',
      'Quoted ₹640',
      'Paid by UPI',
    ]);
  });

  test('reports a share sheet that fails to open', async () => {
    const shareText = jest
      .fn()
      .mockRejectedValue(new Error('No activity found.'));
    const { user } = await renderOrder(completedOrder, {
      services: { system: { shareText } },
    });

    await user.press(getButton('Share receipt'));

    expect(await screen.findByText(/couldn't open sharing/)).toBeOnTheScreen();
  });
});

describe('a closed order', () => {
  test.each([completedOrder, cancelledOrder])(
    'is read-only when $status',
    async order => {
      await renderOrder(order);

      expect(
        screen.queryByRole('button', { name: /^(Cancel|Reschedule)$/ }),
      ).toBeNull();
    },
  );

  test('can be booked again with its categories', async () => {
    const { user } = await renderOrder(completedOrder);

    await user.press(getButton('Book again'));

    expect(
      await screen.findByRole('checkbox', {
        name: 'Iron, steel',
        checked: true,
      }),
    ).toBeOnTheScreen();
  });
});

describe('the booking success card', () => {
  test('plays the success haptic once', async () => {
    const playSuccess = jest.fn();

    await renderApp(
      createNewBookingScenario({ services: { haptics: { playSuccess } } }),
    );
    await advanceTime(2_000);

    expect(
      screen.getByRole('heading', { name: 'Pickup booked' }),
    ).toBeOnTheScreen();
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  test('is removed once the order changes', async () => {
    const app = await renderApp(createNewBookingScenario());

    app.data.orders = [{ ...confirmedOrder, id: pendingOrder.id }];
    app.sendLiveEvent({ type: 'order.changed', orderId: pendingOrder.id });
    await advanceTime();

    expect(screen.queryByText('Pickup booked')).toBeNull();
  });

  test('is absent when the order is opened later', async () => {
    await renderOrder(pendingOrder);

    expect(screen.queryByText('Pickup booked')).toBeNull();
  });
});

describe('loading states', () => {
  test('the first load shows a skeleton', async () => {
    await renderOrder(pendingOrder, { configureServer: stopReplying });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('an unknown order is reported', async () => {
    await renderOrder(pendingOrder, { data: { orders: [] } });

    expect(screen.getByText(/couldn't find that/)).toBeOnTheScreen();
  });

  test('an order that was never opened is shown after a cold start offline', async () => {
    const app = await renderApp({ data: { orders: [confirmedOrder] } });

    await restartApp(
      app,
      createDetailScenario(confirmedOrder, { isConnected: false }),
    );

    expect(screen.getByText('₹310')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});
