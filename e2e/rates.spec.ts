import type { RateHistoryPoint, RateItem } from '@app/api';

import { expect, test } from './support';
import { waitForStoredCache } from './support/cache';

const OUTDATED_BANNER = "You're offline. These rates may be outdated.";

test('4. Offline rates', async ({ device, page, seller }) => {
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: /^Paper/ }).click();
  const newspaper = page.getByRole('button', {
    name: /^Newspaper, ₹14 per kg/,
  });
  await expect(newspaper).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setSwitch('network', 'offline');
  await page.getByRole('button', { name: /^Paper/ }).click();

  await expect(newspaper).toBeVisible();
  await expect(
    page.getByText(OUTDATED_BANNER).filter({ visible: true }),
  ).toBeVisible();
});

test('a category that was never opened has rates after a cold start offline', async ({
  device,
  page,
  seller,
}) => {
  await device.launchAppAs(seller);
  await waitForStoredCache(page, 'Steel utensils');
  await waitForStoredCache(page, 'medianKgRateInr');

  await device.setSwitch('network', 'offline');
  await device.launchApp();
  await page.getByRole('button', { name: /^Iron, steel/ }).click();

  await expect(
    page.getByRole('button', { name: /^Steel utensils, ₹40 per kg/ }),
  ).toBeVisible();
  await expect(
    page.getByText(OUTDATED_BANNER).filter({ visible: true }),
  ).toBeVisible();
});

test('a rate change appears on the open rate list', async ({
  device,
  page,
  seller,
  server,
}) => {
  await server.changeRate('Desktop CPU', 225);
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: /^E-waste/ }).click();
  const row = page.getByRole('button', { name: /^Desktop CPU/ });
  await expect(row).toHaveAccessibleName(/₹225 per piece/);

  await server.changeRate('Desktop CPU', 240);

  await expect(row).toHaveAccessibleName(/₹240 per piece, Up ₹15/);
});

test('search finds one item in three spellings, offline too', async ({
  device,
  page,
  seller,
}) => {
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByTestId('rate-match').first()).toBeVisible();
  await device.setSwitch('network', 'offline');

  for (const query of ['gatta', 'गत्ता', 'Cardboard']) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId('rate-match')).toHaveText([
      /Cardboard boxes/,
    ]);
  }
});

test('a search result opens a chart of the recorded history', async ({
  device,
  page,
  seller,
}) => {
  const rates = await seller.get<RateItem[]>('/rates');
  const iron = rates.find(rate => rate.name === 'Iron');
  const history = await seller.get<RateHistoryPoint[]>(
    `/rates/${iron?.id}/history`,
  );
  const amounts = history.map(point => point.rateInr);
  await device.launchAppAs(seller);

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('loha');
  await page.getByTestId('rate-match').click();

  await expect(
    page.getByRole('img', { name: /^Rate trend/ }),
  ).toHaveAccessibleName(
    new RegExp(
      `Low ₹${Math.min(...amounts)}0?, high ₹${Math.max(...amounts)}0?\\.$`,
    ),
  );
});

test('Book pickup on a rate list preselects its category', async ({
  device,
  page,
  seller,
}) => {
  await device.launchAppAs(seller);

  await page.getByRole('button', { name: /^Batteries/ }).click();
  await expect(page.getByRole('heading', { name: 'Batteries' })).toBeVisible();
  await page.getByRole('button', { name: 'Book pickup' }).click();

  await expect(page.getByRole('checkbox', { name: 'Batteries' })).toBeChecked();
});
