import { test as baseTest } from '@playwright/test';

import { Device } from './Device';
import { generatePhone } from './phones';
import { Seller } from './Seller';
import { Server } from './Server';
import {
  FILLABLE_DAY_OFFSET,
  getSlotTime,
  SLOT_HOURS,
  type SlotTime,
} from './slots';
import { SmsInbox } from './SmsInbox';

export { getSlotTime } from './slots';
export { expect } from '@playwright/test';

interface Fixtures {
  /** A 10-digit number that no other test uses. */
  phone: string;
  /** The owner of `phone`: in Indiranagar, with no addresses or orders. */
  seller: Seller;
  device: Device;
  server: Server;
  sms: SmsInbox;
  /** A slot that only this test uses, and that is reopened afterwards. */
  fillableSlot: SlotTime;
}

export const test = baseTest.extend<Fixtures>({
  phone: ({}, provide) => provide(generatePhone()),
  device: ({ page }, provide) => provide(new Device(page)),
  server: ({ request }, provide) => provide(new Server(request)),
  sms: ({ request }, provide) => provide(new SmsInbox(request)),

  seller: async ({ phone, request, server }, provide) => {
    const seller = new Seller(
      request,
      phone,
      await server.createSession(phone),
    );
    await seller.selectArea('Indiranagar');
    await provide(seller);
  },

  fillableSlot: async ({ server }, provide, { parallelIndex }) => {
    const hour = SLOT_HOURS[parallelIndex];
    if (hour === undefined) {
      throw new Error(
        `fillableSlot supports ${SLOT_HOURS.length} workers at most.`,
      );
    }
    const slot = getSlotTime(FILLABLE_DAY_OFFSET, hour);
    await provide(slot);
    await server.reopenSlot(slot);
  },
});
