export type { ClosedStatus } from './api';
export {
  api,
  OPEN_ORDERS_FILTER,
  useListClosedOrdersInfiniteQuery,
} from './api';
export * from './generated';
export {
  refreshAddresses,
  refreshAll,
  refreshCatalog,
  refreshOrder,
  refreshOrders,
} from './refresh';
export { sessionExpired } from './requestActions';
export type { RequestError, RequestErrorCode } from './requestError';
export { toRequestError } from './requestError';
export { uploadPhoto } from './uploadPhoto';
