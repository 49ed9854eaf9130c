import type { NetworkService } from '@app/services/types';

import { getSwitch, subscribeToSwitch } from './switches';
import { isServerReachable } from './switchOptions.mts';

export const network: NetworkService = {
  subscribe(listener) {
    const reportState = () => listener(getSwitch('network') !== 'offline');
    reportState();
    return subscribeToSwitch('network', reportState);
  },
};

/**
 * Closes when the network switch disconnects. The proxy drops new connections,
 * but cannot see a cookie change on one that is already open.
 */
export class SwitchedWebSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const unsubscribe = subscribeToSwitch('network', () => {
      if (
        this.url.endsWith('/ws') &&
        !isServerReachable(getSwitch('network'))
      ) {
        this.close();
      }
    });
    this.addEventListener('close', unsubscribe);
  }
}
