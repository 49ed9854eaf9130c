import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { ErrorCode, OrderPage, OrderStatus } from '@app/api';
import { toOrderRow } from '@app/api/toOrderRow';

import type { ServerData } from './fixtures';

const PAGE_SIZE = 20;

type Reply = [status: number, body?: unknown];

/** Builds the reply for a refusal, as in `server.onPost('/orders').reply(...refuse(409, 'slot_full'))`. */
export function refuse(status: number, code: ErrorCode, details = {}): Reply {
  return [status, { code, message: code, ...details }];
}

/** A handler that never answers, for loading states. */
export function neverReply(): Promise<never> {
  return new Promise(() => {});
}

/** A `configureServer` under which every request stays pending. */
export function stopReplying(server: MockAdapter): void {
  server.resetHandlers();
  server.onAny().reply(neverReply);
}

export function getOrderPage(
  data: ServerData,
  status: OrderStatus | OrderStatus[],
  cursor?: string | null,
): OrderPage {
  const orders = data.orders.filter(order =>
    [status].flat().includes(order.status),
  );
  const start = Number(cursor ?? 0);
  const end = start + PAGE_SIZE;
  return {
    results: orders.slice(start, end).map(toOrderRow),
    next: end < orders.length ? String(end) : null,
  };
}

function replyWithOrder(data: ServerData, { url }: AxiosRequestConfig): Reply {
  const order = data.orders.find(({ id }) => url === `/orders/${id}`);
  return order ? [200, order] : refuse(404, 'not_found');
}

/**
 * Answers reads from `data`, which a test may change at any time. Writes have
 * no default handler: the rules behind them belong to the real server.
 */
export function createMockServer(
  httpClient: AxiosInstance,
  data: ServerData,
  clockOffsetMs: number,
): MockAdapter {
  httpClient.interceptors.response.use(response => ({
    ...response,
    data: response.data ?? '',
    headers: {
      'content-type': 'application/json',
      date: new Date(Date.now() + clockOffsetMs).toUTCString(),
      ...response.headers,
    },
  }));

  const server = new MockAdapter(httpClient);
  server.onGet('/addresses').reply(() => [200, data.addresses]);
  server.onGet('/areas').reply(() => [200, data.areas]);
  server.onGet('/categories').reply(() => [200, data.categories]);
  server.onGet('/config').reply(() => [200, data.config]);
  server.onGet('/me').reply(() => [200, data.user]);
  server.onGet('/me/summary').reply(() => [200, data.summary]);
  server.onGet('/rates').reply(() => [200, data.rates]);
  server.onGet('/slots').reply(() => [200, data.slots]);
  server
    .onGet('/orders')
    .reply(({ params }) => [
      200,
      getOrderPage(data, params.status, params.cursor),
    ]);
  server
    .onGet(/^\/orders\/[^/]+$/)
    .reply(config => replyWithOrder(data, config));
  server.onPatch('/me').reply(config => {
    data.user = { ...data.user, ...JSON.parse(config.data) };
    return [200, data.user];
  });
  server.onPost('/auth/sign-out').reply(204);
  return server;
}
