import type MockAdapter from 'axios-mock-adapter';

import { createBookedSlots } from '@app/features/slots/testing/fixtures';
import type { Scenario } from '@app/testing/createTestRuntime';
import {
  createOrderPhoto,
  createSlotFields,
  pendingOrder,
} from '@app/testing/fixtures';

import { EMPTY_DRAFT } from '../draft';

export const PHOTOS_URL = /^\/orders\/[^/]+\/photos$/;

/** Longer than the sum of an upload's retry delays. */
export const ALL_RETRIES_MS = 7_100;

const TOMORROW_SLOT = {
  slotStart: '2027-01-11T11:00:00+05:30',
  slotEnd: '2027-01-11T13:00:00+05:30',
};

/** The week's slots, in which that of `completeDraft` is full. */
export const slotsWithDraftSlotFull = createBookedSlots({
  '2027-01-11T11:00': 8,
});

export function createDraftPhotos(uploadedCount: number, unsentCount = 0) {
  return Array.from({ length: uploadedCount + unsentCount }, (_, index) => ({
    fileName: `stored-${index}.jpg`,
    photoId: index < uploadedCount ? `stored-photo-${index}` : null,
  }));
}

/** Ready to submit, to the default address. */
export const completeDraft = {
  ...EMPTY_DRAFT,
  items: [
    { categoryId: 'paper', weightText: '20' },
    { categoryId: 'cardboard', weightText: '8.5' },
  ],
  photos: createDraftPhotos(2),
  serverDraftId: 'stored-draft',
  slot: TOMORROW_SLOT,
};

/** Accepts every draft, photo and order. */
export function acceptBookings(server: MockAdapter, data) {
  let draftCount = 0;
  let photoCount = 0;
  server
    .onPost('/orders/drafts')
    .reply(() => [201, { id: `draft-${++draftCount}` }]);
  server.onPost(PHOTOS_URL).reply(() => [201, createOrderPhoto(++photoCount)]);
  server.onPost('/orders').reply(config => {
    const { draftId, slotStart } = JSON.parse(config.data);
    const order = {
      ...pendingOrder,
      ...createSlotFields(slotStart),
      id: draftId,
    };
    data.orders = [order, ...data.orders];
    return [201, order];
  });
}

export interface BookingScenario extends Scenario {
  draft?: Partial<typeof EMPTY_DRAFT>;
  params?: object;
  /** Adds `replyOnce` handlers, which answer before the accepting ones. */
  configureFirstReplies?: (server: MockAdapter) => void;
}

/** Book pickup above Home, on a server that accepts bookings. */
export function createBookingScenario({
  draft,
  params,
  configureFirstReplies,
  configureServer,
  ...scenario
}: BookingScenario = {}): Scenario {
  return {
    routes: [{ name: 'Home' }, { name: 'BookPickup', params }],
    storedState: { booking: { ...EMPTY_DRAFT, ...draft } },
    configureServer: (server, data) => {
      configureFirstReplies?.(server);
      acceptBookings(server, data);
      configureServer?.(server, data);
    },
    ...scenario,
  };
}
