import type { User } from '@app/api';

import { expect, test } from './support';
import { signIn } from './support/signIn';

test('11. Data deletion', async ({ device, page, seller, server }) => {
  await seller.createOrder();
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(
    page.getByRole('heading', { name: 'Request received' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Mobile number' }),
  ).toBeVisible();
  expect(await server.getDeletionRequestedAt(seller.phone)).not.toBeNull();
});

test('a later sign-in can withdraw a deletion request', async ({
  device,
  page,
  seller,
  server,
  sms,
}) => {
  await seller.post('/me/deletion');
  await device.launchApp();
  await signIn({ page, phone: seller.phone, sms });

  await page.getByRole('button', { name: 'Withdraw request' }).click();

  await expect(page.getByRole('button', { name: 'Book pickup' })).toBeVisible();
  expect(await server.getDeletionRequestedAt(seller.phone)).toBeNull();
});

test('a pending deletion shows the order that was too close to cancel', async ({
  device,
  page,
  seller,
  server,
  sms,
}) => {
  const order = await seller.createOrder();
  await server.moveOrderStart(order, 90);
  await seller.post('/me/deletion');
  await device.launchApp();

  await signIn({ page, phone: seller.phone, sms });

  await expect(page.getByText(order.reference)).toBeVisible();
});

test('the data export is shared', async ({ device, page, seller }) => {
  const order = await seller.createOrder();
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Get a copy of my data' }).click();

  await expect.poll(() => device.listActivities()).toHaveLength(1);
  const [activity] = await device.listActivities();
  expect(JSON.parse(activity!.text)).toMatchObject({
    user: { phone: `+91${seller.phone}` },
    orders: [{ reference: order.reference }],
  });
});

test('switching to Hindi is saved to /me', async ({ device, page, seller }) => {
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: 'Profile' }).click();

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();

  await expect(page.getByRole('heading', { name: 'प्रोफ़ाइल' })).toBeVisible();
  await expect
    .poll(async () => (await seller.get<User>('/me')).language)
    .toBe('hi');
});
