import type { Page } from '@playwright/test';

import { expect, getSlotTime, test } from './support';
import { waitForStoredCache } from './support/cache';
import { getOrderStatus, openOnlyOrder } from './support/orders';

const RECEIPT_LINES = [
  { itemName: 'Newspaper', quantity: 22.5, rateInr: 14 },
  { itemName: 'Laptop', quantity: 2, rateInr: 300 },
];

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('7. Late cancel', async ({ device, page, seller, server }) => {
  const order = await seller.createOrder();
  await server.confirmOrder(order);
  await server.moveOrderStart(order, 90);
  await device.launchAppAs(seller);

  await openOnlyOrder(page);

  await expect(getButton(page, 'Cancel')).toBeDisabled();
  await expect(getButton(page, 'Reschedule')).toBeDisabled();
  await expect(
    page.getByText('Changes close 2 hours before pickup.'),
  ).toBeVisible();
});

test('8. Reschedule', async ({ device, page, seller, server }) => {
  const order = await seller.createOrder();
  await server.confirmOrder(order);
  const { slotStart } = getSlotTime(3, 15);
  await device.launchAppAs(seller);
  await openOnlyOrder(page);

  await getButton(page, 'Reschedule').click();
  await expect(page.getByText(/back to Pending.*3 changes left/)).toBeVisible();
  await page.getByTestId(`slot-day-${slotStart.slice(0, 10)}`).click();
  await page.getByTestId('slot-time-15:00').click();
  await page.getByTestId('slot-choose').click();

  await expect(getOrderStatus(page)).toHaveAccessibleName('Status: Pending');
  await expect(getVisibleText(page, '3 – 5 pm')).toBeVisible();
  const savedOrder = await seller.getOrder(order.id);
  expect(Date.parse(savedOrder.slotStart)).toBe(Date.parse(slotStart));
  expect(savedOrder.rescheduleCount).toBe(1);
});

test('a cancelled order keeps its reason and moves to the Cancelled group', async ({
  device,
  page,
  seller,
}) => {
  await seller.createOrder();
  await device.launchAppAs(seller);
  await openOnlyOrder(page);

  await getButton(page, 'Cancel').click();
  await page.getByLabel('Reason (optional)').fill('Out of town');
  await getButton(page, 'Cancel pickup').click();

  await expect(page.getByText('Reason: Out of town')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading')).toHaveText([
    'My orders',
    'Cancelled',
  ]);
});

test('a confirmation appears on the open order', async ({
  device,
  page,
  seller,
  server,
}) => {
  const order = await seller.createOrder();
  await device.launchAppAs(seller);
  await openOnlyOrder(page);
  await expect(getOrderStatus(page)).toHaveAccessibleName('Status: Pending');

  await server.confirmOrder(order, { quotedInr: 310 });

  await expect(getOrderStatus(page)).toHaveAccessibleName('Status: Confirmed');
  await expect(getVisibleText(page, '₹310')).toBeVisible();
});

test('an order that was never opened is shown after a cold start offline', async ({
  device,
  page,
  seller,
}) => {
  await seller.createOrder({ notes: 'Ring twice' });
  await device.launchAppAs(seller);
  await waitForStoredCache(page, 'Ring twice');

  await device.setSwitch('network', 'offline');
  await device.launchApp();
  await openOnlyOrder(page);

  await expect(page.getByText('Ring twice')).toBeVisible();
});

test('the collector of a confirmed order can be called', async ({
  device,
  page,
  seller,
  server,
}) => {
  await server.confirmOrder(await seller.createOrder(), {
    collectorName: 'Ravi Kumar',
    collectorPhone: '+919000000001',
  });
  await device.launchAppAs(seller);
  await openOnlyOrder(page);

  await getButton(page, 'Call Ravi Kumar').click();

  expect(await device.listActivities()).toEqual([
    { type: 'openUrl', text: 'tel:+919000000001' },
  ]);
});

test('a double tap zooms a photo in the viewer', async ({
  device,
  page,
  seller,
}) => {
  await seller.createOrder();
  await device.launchAppAs(seller);
  await openOnlyOrder(page);
  await getButton(page, 'Photo 1 of 1').click();
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  await expect(photo).toBeVisible();

  await page.getByTestId('photo-viewport').dblclick();

  await expect(photo).toHaveCSS('transform', /^matrix\(2\.5, 0, 0, 2\.5,/);
});

test.describe('a completed order', () => {
  test.beforeEach(async ({ device, seller, server }) => {
    const order = await seller.createOrder();
    await server.confirmOrder(order, { quotedInr: 900 });
    await server.completeOrder(order, RECEIPT_LINES);
    await device.launchAppAs(seller);
  });

  test('counts toward the totals', async ({ page }) => {
    await page.getByRole('button', { name: /^My orders/ }).click();

    await expect(page.getByLabel('Earned: ₹915')).toBeVisible();
    await expect(page.getByLabel('Sold for recycling: 22.5 kg')).toBeVisible();
  });

  test('shows its weighing receipt', async ({ page }) => {
    await openOnlyOrder(page);

    await expect(page.getByTestId('receipt-line')).toHaveText([
      'Newspaper22.5 kg × ₹14₹315',
      'Laptop2 pieces × ₹300₹600',
    ]);
    await expect(page.getByTestId('receipt-total')).toHaveText(
      'TotalPaid in cash₹915',
    );
  });

  test('shares its receipt as text', async ({ device, page }) => {
    await openOnlyOrder(page);

    await getButton(page, 'Share receipt').click();

    expect(await device.listActivities()).toEqual([
      {
        type: 'share',
        text: expect.stringContaining('Newspaper: 22.5 kg × ₹14 = ₹315'),
      },
    ]);
  });

  test('takes a problem report', async ({ page }) => {
    await openOnlyOrder(page);

    await page.getByRole('button', { name: /^Report a problem/ }).click();
    await page.getByRole('radio', { name: "The weight wasn't right" }).click();
    await page.getByLabel('Tell us more (optional)').fill('It was 25 kg.');
    await getButton(page, 'Send report').click();

    await expect(page.getByText('Problem reported')).toBeVisible();
  });
});
