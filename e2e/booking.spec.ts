import type { Locator, Page } from '@playwright/test';

import { expect, getSlotTime, test as baseTest } from './support';
import { BookingForm } from './support/BookingForm';
import { openOnlyOrder } from './support/orders';
import { signIn } from './support/signIn';

const MAX_BOOK_AGAIN_TAPS = 5;

const test = baseTest.extend<{ form: BookingForm }>({
  form: ({ page, device }, provide) => provide(new BookingForm(page, device)),
});

function getOrderPhotos(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo \d of \d$/ });
}

/** Lets the first Submit reach the server, and drops its response. */
async function dropSubmitResponse(page: Page): Promise<void> {
  await page.route(
    url => url.pathname === '/orders' && url.search === '',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('a new seller goes from Phone entry to a pending order with two photos', async ({
  device,
  form,
  page,
  phone,
  sms,
}) => {
  await device.launchApp();
  await signIn({ page, phone, sms });
  await page.getByRole('button', { name: /^Indiranagar/ }).click();
  await page.getByRole('button', { name: /^Paper/ }).click();
  await expect(page.getByText('Newspaper')).toBeVisible();
  await form.openForm();

  await form.getWeightInput().fill('20');
  await form.getButton('Camera').click();
  await form.getButton('Take photo').click();
  await form.getButton('Done').click();
  await form.getButton('Gallery').click();
  await device.pickGalleryPhotos(1);
  await page.getByRole('button', { name: /^Add an address/ }).click();
  await page
    .getByRole('textbox', { name: 'House and street' })
    .fill('42, 5th Cross');
  await page.getByRole('textbox', { name: 'Pincode' }).fill('560 038');
  await form.getButton('Save address').click();
  await page.getByTestId('booking-slot').click();
  await form.chooseSlot(getSlotTime(2, 11));
  await form.submitForm();

  await expect(form.getPendingStatus()).toBeVisible();
  await expect(getOrderPhotos(page)).toHaveCount(2);
});

test.describe('with a saved address', () => {
  test.beforeEach(async ({ device, form, seller }) => {
    await seller.createAddress();
    await device.launchAppAs(seller);
    await form.openForm();
  });

  test('5. Booking without photos', async ({ form, page, seller }) => {
    await form.fillForm({ photoCount: 0 });

    await form.submitForm();

    await expect(page.getByText('Add at least one photo.')).toBeInViewport();
    expect(await seller.listOrders()).toEqual([]);
  });

  test('6. Full booking', async ({ form, page, seller }) => {
    await form.fillForm({ photoCount: 2 });

    await form.submitForm();

    await expect(form.getPendingStatus()).toBeVisible();
    await expect(getOrderPhotos(page)).toHaveCount(2);
    const orders = await seller.listOrders();
    expect(orders.map(order => Date.parse(order.slotStart))).toEqual([
      Date.parse(getSlotTime(2, 11).slotStart),
    ]);
  });

  test('Submit scrolls back to the first error', async ({ form, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await page.getByRole('textbox', { name: 'Notes' }).fill('Second floor');

    await form.submitForm();

    await expect(page.getByText(/^Pick at least one/)).toBeInViewport();
  });

  test('an expired login keeps the draft', async ({
    form,
    page,
    seller,
    server,
    sms,
  }) => {
    await form.fillForm();
    await expect(form.getUploadedPhotos()).toHaveCount(1);
    await server.expireTokens(seller.phone);

    await form.submitForm();
    await signIn({ page, phone: seller.phone, sms });
    await form.openForm();

    await expect(form.getWeightInput()).toHaveValue('20');
    await form.submitForm();
    await expect(form.getPendingStatus()).toBeVisible();
  });

  test('a failed upload is retried 3 times, and then manually', async ({
    form,
    page,
  }) => {
    let attemptCount = 0;
    await page.route('**/photos', route => {
      attemptCount += 1;
      return route.abort();
    });
    await form.fillForm();
    await expect(form.getButton('Retry photo 1')).toBeVisible();
    expect(attemptCount).toBe(4);
    await page.unroute('**/photos');

    await form.getButton('Retry photo 1').click();
    await form.submitForm();

    await expect(getOrderPhotos(page)).toHaveCount(1);
  });

  test('an interrupted upload resumes after a restart', async ({
    device,
    form,
    page,
  }) => {
    await page.route('**/photos', route => route.abort());
    await form.fillForm();
    await page.unroute('**/photos');

    await device.launchApp();
    await form.openForm();

    await expect(form.getUploadedPhotos()).toHaveCount(1);
  });

  test('a slot that fills before Submit reopens the picker', async ({
    fillableSlot,
    form,
    page,
    server,
  }) => {
    await form.fillForm({ slot: fillableSlot });
    await server.fillSlot(fillableSlot);

    await form.submitForm();

    await expect(page.getByText(/^That time has just filled up/)).toBeVisible();
    await expect(form.getSlotOption(fillableSlot)).toBeDisabled();
    await form.chooseSlot(getSlotTime(3, 11));
    await form.submitForm();
    await expect(form.getPendingStatus()).toBeVisible();
  });

  test('Submit after a lost response gives one order', async ({
    form,
    page,
    seller,
  }) => {
    await form.fillForm();
    await dropSubmitResponse(page);
    await form.submitForm();
    await expect(page.getByText(/^We didn't hear back/)).toBeVisible();

    await form.submitForm();

    await expect(form.getPendingStatus()).toBeVisible();
    expect(await seller.listOrders()).toHaveLength(1);
  });

  test('an edit after a lost response opens the first booking', async ({
    form,
    page,
    seller,
  }) => {
    await form.fillForm();
    await dropSubmitResponse(page);
    await form.submitForm();
    await expect(page.getByText(/^We didn't hear back/)).toBeVisible();

    await form.getWeightInput().fill('25');
    await form.submitForm();
    await form.getButton('Keep changes').click();

    await expect(form.getPendingStatus()).toBeVisible();
    expect(await seller.listOrders()).toHaveLength(1);
  });
});

test('Book again takes at most 5 taps from Order detail to a submitted order', async ({
  device,
  form,
  page,
  seller,
  server,
}) => {
  const pastOrder = await seller.createOrder({ notes: 'Second floor' });
  await server.confirmOrder(pastOrder);
  await server.completeOrder(pastOrder);
  await device.launchAppAs(seller);
  await openOnlyOrder(page);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });

  await form.getButton('Book again').click();
  await expect(page.getByText(/at the same time/)).toBeInViewport();
  await page.getByRole('button', { name: /Take a new photo/ }).click();
  await form.getButton('Take photo').click();
  await form.getButton('Done').click();
  await form.submitForm();

  await expect(form.getPendingStatus()).toBeVisible();
  const { count: tapCount } = await taps.jsonValue();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_BOOK_AGAIN_TAPS);
  const [newOrder] = await seller.listOrders();
  expect(await seller.getOrder(newOrder!.id)).toMatchObject({
    status: 'pending',
    slotStart: pastOrder.slotStart,
    addressId: pastOrder.addressId,
    items: pastOrder.items,
    notes: 'Second floor',
  });
});

test('notes and Submit stay reachable in the space above a keyboard', async ({
  device,
  form,
  page,
  seller,
}) => {
  await device.launchAppAs(seller);
  await form.openForm();
  const notes = page.getByRole('textbox', { name: 'Notes' });

  // What a 300 dp keyboard leaves of a 360 × 640 screen.
  await page.setViewportSize({ width: 360, height: 340 });
  await notes.click();

  await expect(notes).toBeInViewport({ ratio: 1 });
  await expect(form.getButton('Submit')).toBeInViewport({ ratio: 1 });
});
