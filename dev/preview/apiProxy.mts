import type { IncomingMessage } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import type { ProxyOptions } from 'vite';

import { isServerReachable, parseSwitch } from '../fakes/switchOptions.mts';

const SLOW_NETWORK_DELAY_MS = 2500;

/** Delays or drops the request according to the browser's network switch. */
async function applyNetworkSwitch(
  request: IncomingMessage,
): Promise<false | undefined> {
  const network = parseSwitch(request.headers.cookie ?? '', 'network');
  if (!isServerReachable(network)) {
    request.socket.destroy();
    return false;
  }
  if (network === 'slow') {
    await setTimeout(SLOW_NETWORK_DELAY_MS);
  }
  return undefined;
}

/**
 * Forwards every path outside /preview/ to the server. The Host header is kept,
 * so the absolute photo and icon URLs in responses lead back to this proxy.
 */
export function createApiProxy(target: string): Record<string, ProxyOptions> {
  return {
    // The panel and the operator site are not on the phone's network.
    '^/(dev|admin|static)/': { target },
    '^/(?!preview|$)': { target, ws: true, bypass: applyNetworkSwitch },
  };
}
