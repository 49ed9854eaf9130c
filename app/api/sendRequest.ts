import type { Dispatch } from '@reduxjs/toolkit';
import {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios';

import {
  serverResponded,
  serverUnreachable,
  sessionExpired,
} from './requestActions';
import {
  type RequestError,
  type RequestErrorCode,
  toRequestError,
} from './requestError';

/** The part of the store that a request uses. The full state type depends on this module. */
export interface RequestContext {
  dispatch: Dispatch;
  getState: () => {
    connection: { isConnected: boolean };
    session: { token: string | null };
  };
  extra: { httpClient: AxiosInstance };
}

export type RequestResult =
  | { data: unknown; error?: undefined }
  | { error: RequestError; data?: undefined };

function createFailure(code: RequestErrorCode, message: string): RequestResult {
  return { error: { code, message } };
}

function isApiResponse({ status, headers }: AxiosResponse): boolean {
  return (
    status === 204 ||
    String(headers['content-type']).includes('application/json')
  );
}

function getClockOffsetMs({ headers }: AxiosResponse): number | null {
  const serverTime = Date.parse(headers.date);
  return Number.isNaN(serverTime) ? null : serverTime - Date.now();
}

function handleTransportError(
  error: unknown,
  dispatch: Dispatch,
): RequestResult {
  if (isCancel(error)) {
    return createFailure('unexpected', 'The request was aborted.');
  }
  const isTimeout =
    isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED ||
      error.code === AxiosError.ETIMEDOUT);
  if (isTimeout) {
    return createFailure('timeout', 'The request timed out.');
  }
  dispatch(serverUnreachable());
  return createFailure('offline', 'The server is unreachable.');
}

/** Handles a response from a reverse proxy or a captive portal. */
function handleProxyResponse(
  status: number,
  dispatch: Dispatch,
): RequestResult {
  const message = `Received a non-JSON response with status ${status}.`;
  if (status === 413) {
    return createFailure('payload_too_large', message);
  }
  if (status >= 500 && status <= 504) {
    return createFailure('service_unavailable', message);
  }
  dispatch(serverUnreachable());
  return createFailure('offline', message);
}

/** Sends one request with the current token. Never rejects, and never queues. */
export async function sendRequest(
  config: AxiosRequestConfig,
  { dispatch, getState, extra }: RequestContext,
): Promise<RequestResult> {
  const { connection, session } = getState();
  if (!connection.isConnected) {
    return createFailure('offline', 'The device has no network connection.');
  }

  let response: AxiosResponse;
  try {
    response = await extra.httpClient.request({
      ...config,
      headers: {
        ...config.headers,
        Authorization: session.token ? `Bearer ${session.token}` : undefined,
      },
    });
  } catch (transportError) {
    return handleTransportError(transportError, dispatch);
  }

  if (getState().session.token !== session.token) {
    return createFailure('unexpected', 'The response is for an ended session.');
  }
  if (!isApiResponse(response)) {
    return handleProxyResponse(response.status, dispatch);
  }
  dispatch(serverResponded({ clockOffsetMs: getClockOffsetMs(response) }));
  if (response.status < 400) {
    return { data: response.data };
  }
  const error = toRequestError(response.data);
  if (error.code === 'not_authenticated' && session.token) {
    dispatch(sessionExpired());
  }
  return { error };
}
