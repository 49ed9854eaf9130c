import type { LiveEvent, LiveSocket } from '@app/api/liveUpdates';

export function sendSocketEvent(socket: LiveSocket, event: LiveEvent): void {
  socket.onmessage?.({ data: JSON.stringify(event) });
}

/** A socket that opens and accepts any token if `isReachable`, and otherwise stays connecting. */
export function createMockSocket(isReachable: boolean): LiveSocket {
  const socket: LiveSocket = {
    send: () => sendSocketEvent(socket, { type: 'authenticated' }),
    close() {},
    onopen: null,
    onmessage: null,
    onclose: null,
  };
  if (isReachable) {
    setTimeout(() => socket.onopen?.());
  }
  return socket;
}
