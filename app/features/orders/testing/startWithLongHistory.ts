import { api, type OrderPage } from '@app/api';
import { getOrderPage, stopReplying } from '@app/testing/createMockServer';
import type { TestRuntime } from '@app/testing/createTestRuntime';
import { completedOrder } from '@app/testing/fixtures';
import { startStore } from '@app/testing/startStore';

import { createListScenario, createOrderHistory } from './scenarios';

/** A store that opens on My orders, with every page of `orderCount` completed orders cached. */
export async function startWithLongHistory(
  orderCount: number,
): Promise<TestRuntime> {
  const runtime = await startStore(
    createListScenario([], {
      routes: [{ name: 'Orders' }],
      isCached: true,
      configureServer: stopReplying,
    }),
  );
  const data = {
    ...runtime.data,
    orders: createOrderHistory(completedOrder, orderCount),
  };

  const pages: OrderPage[] = [];
  const pageParams: (string | null)[] = [];
  let cursor: string | null = null;
  do {
    const page = getOrderPage(data, 'completed', cursor);
    pages.push(page);
    pageParams.push(cursor);
    cursor = page.next;
  } while (cursor);

  runtime.store.dispatch(
    api.util.upsertQueryEntries([
      {
        endpointName: 'listClosedOrders',
        arg: 'completed',
        value: { pages, pageParams },
      },
    ]),
  );
  return runtime;
}
