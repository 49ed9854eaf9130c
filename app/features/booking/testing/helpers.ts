import { screen } from '@testing-library/react-native';

import { renderApp } from '@app/testing/renderApp';
import { startStore } from '@app/testing/startStore';

import {
  type BookingScenario,
  createBookingScenario,
  PHOTOS_URL,
} from './fixtures';

export function renderBooking(scenario?: BookingScenario) {
  return renderApp(createBookingScenario(scenario));
}

export function startBookingStore(scenario?: BookingScenario) {
  return startStore(createBookingScenario(scenario));
}

export function getDraft({ store }) {
  return store.getState().booking;
}

export function listUploads({ server }) {
  return server.history.post.filter(({ url }) => PHOTOS_URL.test(url));
}

export function listOrderRequests({ server }) {
  return server.history.post
    .filter(({ url }) => url === '/orders')
    .map(({ data }) => JSON.parse(data));
}

export function getOrderHeading() {
  return screen.getByRole('heading', { name: /^Order TZ-/ });
}

/** A handler that answers with `reply` after `delayMs`. */
export function replyAfter(delayMs: number, reply) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, reply));
}
