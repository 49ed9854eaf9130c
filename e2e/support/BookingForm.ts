import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './Device';
import { getSlotTime, type SlotTime } from './slots';

/** The Book pickup screen. */
export class BookingForm {
  constructor(
    private readonly page: Page,
    private readonly device: Device,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getUploadedPhotos(): Locator {
    return this.page.getByRole('img', { name: /^Photo \d, uploaded$/ });
  }

  getWeightInput(): Locator {
    return this.page.getByRole('textbox', { name: 'Paper, weight in kg' });
  }

  /** Opens it from Home. */
  async openForm(): Promise<void> {
    await this.getButton('Book pickup').click();
  }

  /** Fills in 20 kg of paper, the photos and the slot. A saved address is selected by default. */
  async fillForm({ photoCount = 1, slot = getSlotTime(2, 11) } = {}) {
    await this.page.getByRole('checkbox', { name: 'Paper' }).click();
    await this.getWeightInput().fill('20');
    if (photoCount > 0) {
      await this.getButton('Gallery').click();
      await this.device.pickGalleryPhotos(photoCount);
    }
    await this.page.getByTestId('booking-slot').click();
    await this.chooseSlot(slot);
  }

  getSlotOption({ slotStart }: SlotTime): Locator {
    return this.page.getByTestId(`slot-time-${slotStart.slice(11, 16)}`);
  }

  /** Chooses `slot` in the open slot picker. */
  async chooseSlot(slot: SlotTime): Promise<void> {
    const date = slot.slotStart.slice(0, 10);
    await this.page.getByTestId(`slot-day-${date}`).click();
    await this.getSlotOption(slot).click();
    await this.page.getByTestId('slot-choose').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async submitForm(): Promise<void> {
    await this.getButton('Submit').click();
  }

  /** The status on Order detail, which replaces the form. */
  getPendingStatus(): Locator {
    return this.page.getByRole('status', { name: 'Status: Pending' });
  }
}
