import { screen } from '@testing-library/react-native';

import { neverReply, refuse } from '@app/testing/createMockServer';
import {
  completedOrder,
  createSlots,
  shopAddress,
} from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';

import { completeDraft } from '../testing/fixtures';
import { getDraft, renderBooking } from '../testing/helpers';

// `completedOrder` was on a Saturday at 3 pm.
const NEXT_SATURDAY_SLOT_START = '2027-01-16T15:00:00+05:30';

function renderBookAgain({ order = completedOrder, data, ...scenario } = {}) {
  return renderBooking({
    params: { repeatOrderId: order.id },
    data: { orders: [order], ...data },
    ...scenario,
  });
}

test('copies the categories, weights, address and notes, but no photo', async () => {
  const app = await renderBookAgain({
    order: { ...completedOrder, addressId: shopAddress.id },
  });

  expect(getDraft(app)).toMatchObject({
    items: [
      { categoryId: 'paper', weightText: '25' },
      { categoryId: 'iron-steel', weightText: '12' },
    ],
    addressId: shopAddress.id,
    notes: 'Second floor, no lift.',
    photos: [],
  });
});

test('proposes the same weekday and time at the top of the form', async () => {
  const app = await renderBookAgain();

  expect(getDraft(app).slot.slotStart).toBe(NEXT_SATURDAY_SLOT_START);
  expect(
    screen.getByText(/^Copied from order TZ-9R3D8.*Sat, 16 Jan, 3 – 5 pm/),
  ).toBeVisible();
});

test('says so when that weekday and time is full', async () => {
  const slots = createSlots().map(slot => ({
    ...slot,
    isBookable: slot.slotStart !== NEXT_SATURDAY_SLOT_START,
  }));

  const app = await renderBookAgain({ data: { slots } });

  expect(getDraft(app).slot).toBeNull();
  expect(screen.getByText(/^Saturday, 3 – 5 pm isn't free/)).toBeVisible();
});

test("selects no address if the order's was deleted", async () => {
  await renderBookAgain({ order: { ...completedOrder, addressId: null } });

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('works offline from the cache, with no slot', async () => {
  const app = await renderBookAgain({ isConnected: false, isCached: true });

  expect(screen.getByRole('checkbox', { name: 'Paper' })).toBeChecked();
  expect(getDraft(app)).toMatchObject({ slot: null, slotProposal: null });
});

describe('an order that fails to load', () => {
  async function retryWithReply(reply) {
    const orderUrl = /^\/orders\/[^/]+$/;
    const app = await renderBookAgain({
      configureServer: server =>
        server.onGet(orderUrl).reply(...refuse(500, 'internal_error')),
    });
    app.server.onGet(orderUrl).reply(reply);
    await pressButton(app, 'Try again');
  }

  test('can be retried', async () => {
    await retryWithReply(() => [200, completedOrder]);

    expect(screen.getByRole('checkbox', { name: 'Paper' })).toBeChecked();
  });

  test('shows a skeleton during the retry', async () => {
    await retryWithReply(neverReply);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });
});

describe('with an unsent draft', () => {
  test('"Keep it" opens that draft unchanged', async () => {
    const app = await renderBookAgain({ draft: completeDraft });

    await pressButton(app, 'Keep it');

    expect(screen.getByRole('checkbox', { name: 'Cardboard' })).toBeChecked();
    expect(getDraft(app)).toMatchObject(completeDraft);
  });

  test('"Replace" swaps it for the copy', async () => {
    const app = await renderBookAgain({ draft: completeDraft });

    await pressButton(app, 'Replace');

    expect(screen.getByRole('checkbox', { name: 'Iron, steel' })).toBeChecked();
    expect(getDraft(app)).toMatchObject({ photos: [], serverDraftId: null });
  });
});
