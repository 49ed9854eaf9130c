import { useMemo } from 'react';

import {
  type ClosedStatus,
  OPEN_ORDERS_FILTER,
  useListClosedOrdersInfiniteQuery,
  useListOrdersQuery,
} from '@app/api';

import { createOrderList, type OrderListItem } from '../orderList';

interface OrderList {
  items: OrderListItem[];
  /** False until all three lists have data, so that a partial result is not taken for an empty one. */
  isComplete: boolean;
  error: unknown;
}

/** Open orders have a query of their own, so no page of history can hide them. */
export function useOrderList(): OrderList {
  const open = useListOrdersQuery(OPEN_ORDERS_FILTER);
  const completed = useListClosedOrdersInfiniteQuery('completed');
  const cancelled = useListClosedOrdersInfiniteQuery('cancelled');

  const items = useMemo(() => {
    const pages = [
      open.data,
      ...(completed.data?.pages ?? []),
      ...(cancelled.data?.pages ?? []),
    ];
    const pagedStatuses: ClosedStatus[] = [];
    if (completed.hasNextPage) {
      pagedStatuses.push('completed');
    }
    if (cancelled.hasNextPage) {
      pagedStatuses.push('cancelled');
    }
    return createOrderList({
      rows: pages.flatMap(page => page?.results ?? []),
      pagedStatuses,
    });
  }, [
    open.data,
    completed.data,
    completed.hasNextPage,
    cancelled.data,
    cancelled.hasNextPage,
  ]);

  // A failed next page is reported in its own row.
  const failedHistory = [completed, cancelled].find(
    query => query.isError && !query.isFetchNextPageError,
  );

  return {
    items,
    isComplete: [open, completed, cancelled].every(query => query.data),
    error: open.isError ? open.error : failedHistory?.error,
  };
}
