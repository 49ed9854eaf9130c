import {
  generatedApi,
  type ListOrdersApiArg,
  type OrderPage,
  type OrderStatus,
} from './generated';

export const CLOSED_STATUSES = ['completed', 'cancelled'] as const;
export type ClosedStatus = (typeof CLOSED_STATUSES)[number];

export function isClosedStatus(status: OrderStatus): status is ClosedStatus {
  return CLOSED_STATUSES.some(closedStatus => closedStatus === status);
}

/** The open order limit is below the page size, so one page holds them all. */
export const OPEN_ORDERS_FILTER: ListOrdersApiArg = {
  status: ['pending', 'confirmed'],
};

export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    listClosedOrders: build.infiniteQuery<
      OrderPage,
      ClosedStatus,
      string | null
    >({
      query: ({ queryArg, pageParam }) => ({
        url: '/orders',
        params: { status: queryArg, cursor: pageParam },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.next,
      },
    }),
  }),
});

export const { useListClosedOrdersInfiniteQuery } = api;
