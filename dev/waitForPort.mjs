// Usage: node waitForPort.mjs PORT. Exits once the loopback port accepts connections.
import { connect } from 'node:net';

import { HOST } from './instance.mjs';

const RETRY_DELAY_MS = 200;

function connectToPort() {
  const socket = connect(Number(process.argv[2]), HOST);
  socket.on('connect', () => socket.destroy());
  socket.on('error', () => setTimeout(connectToPort, RETRY_DELAY_MS));
}

connectToPort();
