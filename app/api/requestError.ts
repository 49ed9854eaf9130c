import type { ApiError, ErrorCode } from './generated';

export type RequestErrorCode = ErrorCode | 'offline' | 'timeout' | 'unexpected';

/** The server's error body, or a failure that the app detected. */
export interface RequestError extends Omit<ApiError, 'code'> {
  code: RequestErrorCode;
}

/** Narrows whatever a query, mutation or thunk rejected with. */
export function toRequestError(error: unknown): RequestError {
  const hasCode =
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    typeof error.code === 'string';
  return hasCode
    ? (error as RequestError)
    : { code: 'unexpected', message: String(error) };
}
