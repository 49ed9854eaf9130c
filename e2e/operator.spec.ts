import type { Page } from '@playwright/test';

import logins from '../server/dev/seed/logins.json';
import { expect, test as baseTest } from './support';
import { getOrderStatus, openOnlyOrder } from './support/orders';

const test = baseTest.extend<{ site: Page }>({
  /** The operator site, signed in, in a desktop window beside the seller's phone. */
  site: async ({ context }, provide) => {
    const site = await context.newPage();
    await site.setViewportSize({ width: 1366, height: 860 });
    await site.goto('/admin/');
    await site.getByLabel('Username').fill(logins.operatorUsername);
    await site.getByLabel('Password').fill(logins.operatorPassword);
    await site.getByRole('button', { name: 'Sign in' }).click();
    await expect(site.getByText('What needs doing')).toBeVisible();
    await provide(site);
  },
});

async function openOrder(site: Page, searchText: string): Promise<void> {
  await site.goto('/admin/');
  await site.getByRole('searchbox').fill(searchText);
  await site.keyboard.press('Enter');
  await site.waitForURL(/\?q=/);
  await site.getByRole('link', { name: /^TZ-/ }).click();
}

function clickButton(site: Page, name: string): Promise<void> {
  return site.getByRole('button', { name, exact: true }).click();
}

test("An operator's day", async ({ device, page, seller, site }) => {
  test.slow();
  const order = await seller.createOrder();
  const sellerStatus = getOrderStatus(page);
  await device.launchAppAs(seller);
  await openOnlyOrder(page);
  await expect(sellerStatus).toHaveAccessibleName('Status: Pending');

  await test.step('import rates', async () => {
    await site
      .locator('#nav-sidebar')
      .getByRole('link', { name: 'Rates' })
      .click();
    await site.getByRole('link', { name: 'Import' }).click();
    await site.locator('input[type=file]').setInputFiles({
      name: 'rates.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(
        'category,item,unit,rate\nPlastic,Milk pouches,kg,₹6.50',
      ),
    });
    await clickButton(site, 'Preview changes');
    await clickButton(site, 'Apply import');
    await expect(site.getByText('1 changed, 0 new')).toBeVisible();
  });

  await test.step("confirm the order, which changes the seller's open screen", async () => {
    await openOrder(site, seller.phone);
    await expect(site.getByRole('img', { name: 'Photo 1' })).toBeInViewport();
    await site.getByLabel('Quote (₹)').fill('₹1,200');
    await clickButton(site, 'Confirm order');

    await expect(sellerStatus).toHaveAccessibleName('Status: Confirmed');
    await expect(
      page.getByText('₹1,200').filter({ visible: true }).first(),
    ).toBeVisible();
  });

  await test.step('complete it at the imported rate', async () => {
    await openOrder(site, order.reference.toLowerCase());
    await site.getByRole('link', { name: 'Complete order' }).click();
    const line = site.getByRole('group', { name: 'Receipt line' }).first();
    await line.getByLabel('Item').selectOption({ label: 'Milk pouches' });
    await expect(line.getByLabel('Rate (₹)')).toHaveValue('6.5');
    await line.getByLabel('Weight (kg)').fill('21');
    await site.getByLabel('UPI').check();
    await clickButton(site, 'Review total');
    await clickButton(site, 'Complete at ₹136.50');

    await expect(sellerStatus).toHaveAccessibleName('Status: Completed');
    await expect(
      page.getByText('₹136.50').filter({ visible: true }).first(),
    ).toBeVisible();
  });

  await test.step('fulfil a deletion request', async () => {
    await seller.post('/me/deletion');
    await site.goto(`/admin/privacy/deletionrequest/?q=${seller.phone}`);
    await site.getByRole('link', { name: 'Fulfil' }).click();
    await clickButton(site, 'Erase data');

    await expect(site.getByText('Erasure has started')).toBeVisible();
    const orderUrl = `/admin/orders/order/${order.id}/`;
    await expect
      .poll(async () => (await site.request.get(orderUrl)).text())
      .toContain('Erased on request');
  });
});

test('Receipt lines survive adding, removing and a return from the review', async ({
  seller,
  server,
  site,
}) => {
  const order = await seller.createOrder();
  await server.confirmOrder(order);
  await site.goto(`/admin/orders/order/${order.id}/complete/`);
  const lines = site.getByRole('group', { name: 'Receipt line' });

  await clickButton(site, 'Add a line');
  await lines.last().getByLabel('Item').selectOption({ label: 'Laptop' });
  await lines.last().getByLabel('Pieces').fill('2');
  await lines.last().getByLabel('Rate (₹)').fill('250');
  await lines.first().getByRole('button', { name: 'Remove line' }).click();
  await site.getByLabel('Cash').check();
  await clickButton(site, 'Review total');
  await clickButton(site, 'Edit');
  await clickButton(site, 'Review total');

  await expect(
    site.getByRole('button', { name: 'Complete at ₹500' }),
  ).toBeVisible();
});
