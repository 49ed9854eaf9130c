import { z } from 'zod/v3';

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const CLOSE_NOT_AUTHENTICATED = 4401;

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('rates.changed') }),
  z.object({ type: z.literal('order.changed'), orderId: z.string() }),
]);

export type LiveEvent = z.infer<typeof eventSchema>;

export type LiveSocket = Pick<
  WebSocket,
  'close' | 'onclose' | 'onmessage' | 'onopen' | 'send'
>;

interface Options {
  createSocket: () => LiveSocket;
  token: string;
  onEvent: (event: LiveEvent) => void;
  onTokenRefused: () => void;
}

export function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/ws`;
}

/** Exponential backoff. Jitter keeps phones from reconnecting together after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns undefined for a malformed message, or an event type that a newer server added. */
function parseEvent(message: string): LiveEvent | undefined {
  try {
    return eventSchema.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}

/** Keeps a socket open until the returned function is called. */
export function subscribeToLiveUpdates({
  createSocket,
  token,
  onEvent,
  onTokenRefused,
}: Options): () => void {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = createSocket();
    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'authenticate', token }));
    };
    socket.onmessage = ({ data }) => {
      const event = parseEvent(data);
      if (event) {
        failureCount = 0;
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_NOT_AUTHENTICATED) {
        onTokenRefused();
      }
      reconnectTimer = setTimeout(
        openSocket,
        getReconnectDelayMs(failureCount),
      );
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
