import { act, screen } from '@testing-library/react-native';

import { neverReply, refuse } from '@app/testing/createMockServer';
import {
  confirmedOrder,
  createSlotFields,
  pendingOrder,
} from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';
import { advanceTime, renderApp } from '@app/testing/renderApp';

import { createDetailScenario } from '../testing/scenarios';

const CANCEL_URL = `/orders/${confirmedOrder.id}/cancel`;
const RESCHEDULE_URL = `/orders/${confirmedOrder.id}/reschedule`;
const NEW_SLOT_START = '2027-01-12T15:00:00+05:30';

const renderOrder = (order, scenario) =>
  renderApp(createDetailScenario(order, scenario));
const getButton = name => screen.getByRole('button', { name });

describe('the deadline', () => {
  const lateScenario = { now: '2027-01-11T09:30:00+05:30' };

  test('disables both actions 90 minutes before the pickup, with an explanation', async () => {
    await renderOrder(confirmedOrder, lateScenario);

    expect(getButton('Cancel')).toBeDisabled();
    expect(getButton('Reschedule')).toBeDisabled();
    expect(
      screen.getByText('Changes close 2 hours before pickup.'),
    ).toBeOnTheScreen();
  });

  test("follows the server's clock when the phone's is 3 hours slow", async () => {
    jest.setSystemTime(Date.parse('2027-01-11T06:30:00+05:30'));

    await renderOrder(confirmedOrder, {
      ...lateScenario,
      storedState: { clock: { offsetMs: 0 } },
    });

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('takes effect while the screen stays open', async () => {
    await renderOrder(confirmedOrder, { now: '2027-01-11T08:59:55+05:30' });
    expect(getButton('Cancel')).toBeEnabled();

    await advanceTime(6_000);

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('closes an open cancel dialog', async () => {
    const app = await renderOrder(confirmedOrder, {
      now: '2027-01-11T08:59:55+05:30',
    });
    await pressButton(app, 'Cancel');

    await advanceTime(6_000);

    expect(screen.queryByText('Cancel this pickup?')).toBeNull();
  });

  test('offers to call the support number', async () => {
    const openUrl = jest.fn().mockResolvedValue(undefined);
    const app = await renderOrder(confirmedOrder, {
      ...lateScenario,
      services: { system: { openUrl } },
    });

    await pressButton(app, 'Call us');

    expect(openUrl).toHaveBeenCalledWith('tel:+918000000000');
  });
});

describe('Cancel', () => {
  async function openDialog(scenario) {
    const app = await renderOrder(confirmedOrder, scenario);
    app.server.onPost(CANCEL_URL).reply(200, {
      ...confirmedOrder,
      status: 'cancelled',
      cancelledBy: 'seller',
    });
    await pressButton(app, 'Cancel');
    return app;
  }

  const getReasonField = () => screen.getByLabelText('Reason (optional)');

  test('sends nothing when the seller keeps the pickup', async () => {
    const app = await openDialog();

    await pressButton(app, 'Keep it');

    expect(app.server.history.post).toEqual([]);
  });

  test('shows the order as cancelled', async () => {
    const app = await openDialog();

    await pressButton(app, 'Cancel pickup');

    expect(screen.getByRole('status')).toHaveAccessibleName(
      'Status: Cancelled',
    );
  });

  test.each([
    ['a trimmed reason', ' Out of town ', 'Out of town'],
    ['null for a blank reason', '  ', null],
    ['a reason of 500 characters', 'क'.repeat(500), 'क'.repeat(500)],
  ])('sends %s', async (_description, text, reason) => {
    const app = await openDialog();

    await app.user.paste(getReasonField(), text);
    await pressButton(app, 'Cancel pickup');

    expect(JSON.parse(app.server.history.post[0].data)).toEqual({ reason });
  });

  test('refuses a reason of 501 characters', async () => {
    const app = await openDialog();

    await app.user.paste(getReasonField(), 'a'.repeat(501));
    await pressButton(app, 'Cancel pickup');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep it to 500 characters. This has 501.',
    );
    expect(app.server.history.post).toEqual([]);
  });

  test('is busy until the server answers', async () => {
    const app = await openDialog();
    app.server.onPost(CANCEL_URL).reply(neverReply);

    await pressButton(app, 'Cancel pickup');

    expect(getButton('Cancel pickup')).toBeBusy();
  });

  test('keeps the reason after a timeout', async () => {
    const app = await openDialog();
    app.server.onPost(CANCEL_URL).timeout();

    await app.user.paste(getReasonField(), 'Out of town');
    await pressButton(app, 'Cancel pickup');

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(getReasonField()).toHaveDisplayValue('Out of town');
  });

  test('is blocked offline, and not sent when the connection returns', async () => {
    const app = await openDialog({ isCached: true, isConnected: false });

    await pressButton(app, 'Cancel pickup');
    expect(
      screen.getByText("You're offline. Connect and try again."),
    ).toBeOnTheScreen();
    await act(async () => app.setConnected(true));
    await advanceTime(5_000);

    expect(app.server.history.post).toEqual([]);
  });

  test('reloads an order that was closed meanwhile', async () => {
    const app = await openDialog();
    app.server.onPost(CANCEL_URL).reply(...refuse(409, 'order_closed'));
    app.data.orders = [
      { ...confirmedOrder, status: 'completed', finalInr: 300 },
    ];

    await pressButton(app, 'Cancel pickup');

    expect(screen.getByRole('status')).toHaveAccessibleName(
      'Status: Completed',
    );
  });
});

describe('Reschedule', () => {
  async function openSheet(order = confirmedOrder, scenario = {}) {
    const app = await renderOrder(order, scenario);
    await pressButton(app, 'Reschedule');
    return app;
  }

  async function chooseNewSlot({ user }) {
    await user.press(screen.getByTestId('slot-day-2027-01-12'));
    await user.press(screen.getByTestId('slot-time-15:00'));
    await user.press(screen.getByTestId('slot-choose'));
    await advanceTime();
  }

  test('warns that a confirmed order returns to Pending', async () => {
    await openSheet();

    expect(
      screen.getByText(/back to Pending.*3 changes left/),
    ).toBeOnTheScreen();
  });

  test('tells a pending order only how many changes are left', async () => {
    await openSheet({ ...pendingOrder, reschedulesRemaining: 1 });

    expect(screen.getByText('You have 1 change left.')).toBeOnTheScreen();
  });

  test('sends the chosen slot', async () => {
    const app = await openSheet();
    app.server.onPost(RESCHEDULE_URL).reply(neverReply);

    await chooseNewSlot(app);

    expect(JSON.parse(app.server.history.post[0].data)).toEqual({
      slotStart: NEW_SLOT_START,
    });
  });

  test('closes the sheet and shows the new slot', async () => {
    const app = await openSheet();
    app.server.onPost(RESCHEDULE_URL).reply(200, {
      ...confirmedOrder,
      status: 'pending',
      ...createSlotFields(NEW_SLOT_START),
    });

    await chooseNewSlot(app);

    expect(screen.queryByText('Pick a new time')).toBeNull();
    expect(screen.getByText('Tue, 12 Jan')).toBeOnTheScreen();
  });

  test('sends nothing for the current slot', async () => {
    const app = await openSheet();

    await app.user.press(screen.getByTestId('slot-choose'));

    expect(app.server.history.post).toEqual([]);
  });

  test('explains a slot that has filled', async () => {
    const app = await openSheet();
    app.server.onPost(RESCHEDULE_URL).reply(...refuse(409, 'slot_full'));

    await chooseNewSlot(app);

    expect(screen.getByText(/just filled up/)).toBeOnTheScreen();
  });

  test('reopens the sheet when a request fails after it was dismissed', async () => {
    const app = await openSheet();
    app.server
      .onPost(RESCHEDULE_URL)
      .withDelayInMs(3_000)
      .reply(...refuse(409, 'slot_full'));
    await chooseNewSlot(app);

    await pressButton(app, 'Close');
    await advanceTime(3_000);

    expect(screen.getByText(/just filled up/)).toBeOnTheScreen();
  });

  test('is blocked offline', async () => {
    await openSheet(confirmedOrder, { isCached: true, isConnected: false });

    expect(
      screen.getByRole('heading', { name: "You're offline" }),
    ).toBeOnTheScreen();
  });

  test('is disabled after 3 changes, while Cancel stays enabled', async () => {
    await renderOrder({
      ...pendingOrder,
      rescheduleCount: 3,
      reschedulesRemaining: 0,
    });

    expect(getButton('Reschedule')).toBeDisabled();
    expect(getButton('Cancel')).toBeEnabled();
    expect(screen.getByText(/can be moved 3 times/)).toBeOnTheScreen();
  });
});
