import type { Order } from '@app/api';
import type { Scenario } from '@app/testing/createTestRuntime';
import {
  cancelledOrder,
  completedOrder,
  confirmedOrder,
  createOrderItem,
  createOrderPhoto,
  createSlotFields,
  pendingOrder,
} from '@app/testing/fixtures';

type Route = NonNullable<Scenario['routes']>[number];

const DAY_MS = 24 * 60 * 60 * 1000;

export const orderInEachStatus = [
  pendingOrder,
  confirmedOrder,
  completedOrder,
  cancelledOrder,
];

export const largeOrder: Order = {
  ...confirmedOrder,
  quotedInr: 120000,
  items: [
    createOrderItem('copper-brass', 9999.75),
    createOrderItem('iron-steel', 1200),
    createOrderItem('appliances'),
  ],
  photos: [0, 1, 2, 3, 4].map(createOrderPhoto),
  collector: { name: 'Venkatanarasimha Rajuvaripeta', phone: '+919000000001' },
  address: {
    ...confirmedOrder.address,
    label: 'Warehouse behind the main showroom',
    line1: 'Flat 1204, Tower C, Prestige Lakeside Habitat, Varthur Main Road',
  },
};

/** Copies of `order` on consecutive earlier days, newest first. */
export function createOrderHistory(order: Order, orderCount: number): Order[] {
  return Array.from({ length: orderCount }, (_, index) => ({
    ...order,
    id: `${order.id}-${index}`,
    ...createSlotFields(
      new Date(Date.parse(order.slotStart) - index * DAY_MS).toISOString(),
    ),
  }));
}

export function createListScenario(
  orders: Order[],
  scenario: Scenario = {},
): Scenario {
  return {
    routes: [{ name: 'Home' }, { name: 'Orders' }],
    ...scenario,
    data: { orders, ...scenario.data },
  };
}

/** Order detail for `order`, below `topRoute` if that is given. */
export function createDetailScenario(
  order: Order,
  { topRoute, ...scenario }: Scenario & { topRoute?: Route } = {},
): Scenario {
  return {
    routes: [
      { name: 'Home' },
      { name: 'OrderDetail', params: { orderId: order.id } },
      ...(topRoute ? [topRoute] : []),
    ],
    ...scenario,
    data: { orders: [order], ...scenario.data },
  };
}

export function createNewBookingScenario(scenario: Scenario = {}): Scenario {
  return createDetailScenario(pendingOrder, {
    routes: [
      { name: 'Home' },
      {
        name: 'OrderDetail',
        params: { orderId: pendingOrder.id, isNewBooking: true },
      },
    ],
    ...scenario,
  });
}

export function createReportScenario(scenario: Scenario = {}): Scenario {
  return createDetailScenario(completedOrder, {
    topRoute: { name: 'ProblemReport', params: { orderId: completedOrder.id } },
    ...scenario,
  });
}

export function createViewerScenario(
  order: Order,
  photoIndex: number,
): Scenario {
  return createDetailScenario(order, {
    topRoute: {
      name: 'PhotoViewer',
      params: { orderId: order.id, photoIndex },
    },
  });
}
