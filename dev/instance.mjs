import path from 'node:path';

/** TARAZU_INSTANCE separates the ports and output of parallel runs on one machine. */
const instanceNumber = Number(process.env.TARAZU_INSTANCE ?? 0);
const portOffset = 10 * instanceNumber;
const directorySuffix = instanceNumber === 0 ? '' : `-${instanceNumber}`;

export const HOST = '127.0.0.1';

export const PORTS = {
  api: 8000 + portOffset,
  metro: 8081 + 100 * instanceNumber,
  objectStore: 9000 + portOffset,
  preview: 5173 + portOffset,
  e2eApi: 8001 + portOffset,
  e2eObjectStore: 9001 + portOffset,
  e2ePreview: 5174 + portOffset,
  storybookBuild: 6007 + portOffset,
};

/** @param {number} port */
export function getLocalUrl(port) {
  return `http://${HOST}:${port}`;
}

/** @param {string} name */
export function getOutputDirectory(name) {
  return path.resolve('output', name + directorySuffix);
}

/** @param {string} name */
export function getCacheDirectory(name) {
  return path.resolve('node_modules/.cache', name + directorySuffix);
}
