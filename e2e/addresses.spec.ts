import { expect, test } from './support';

test('9. Protected address', async ({ device, page, seller }) => {
  await seller.createOrder();
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: /^Addresses/ }).click();

  await page.getByRole('button', { name: 'Delete Home' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByRole('dialog')).toContainText(
    'An open pickup uses this address',
  );
  expect(await seller.get('/addresses')).toHaveLength(1);
});

test('10. Address add and delete', async ({ device, page, seller }) => {
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: /^Addresses/ }).click();
  const pincodeInput = page.getByRole('textbox', { name: 'Pincode' });
  const saveButton = page.getByRole('button', { name: 'Save address' });

  await test.step('a 5-digit pincode is refused', async () => {
    await page.getByRole('button', { name: 'Add address' }).click();
    await page
      .getByRole('textbox', { name: 'House and street' })
      .fill('42, 5th Cross');
    await pincodeInput.fill('56003');
    await saveButton.click();
    await expect(page.getByRole('alert')).toHaveText('A pincode has 6 digits.');
  });

  await test.step('the corrected address appears in the list', async () => {
    await pincodeInput.fill('560038');
    await saveButton.click();
    await expect(
      page.getByText('42, 5th Cross, Indiranagar 560038'),
    ).toBeVisible();
  });

  await test.step('deleting it shows the empty state', async () => {
    await page.getByRole('button', { name: 'Delete Home' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(
      page.getByRole('heading', { name: 'No addresses yet' }),
    ).toBeVisible();
    expect(await seller.get('/addresses')).toEqual([]);
  });
});

test('an edit saves the new area and the GPS pin', async ({
  device,
  page,
  seller,
}) => {
  await seller.createAddress();
  await device.launchAppAs(seller);
  await page.getByRole('button', { name: /^Addresses/ }).click();
  await page.getByRole('button', { name: 'Edit Home' }).click();

  await page.getByRole('button', { name: /^Area/ }).click();
  await page.getByRole('radio', { name: 'Banaswadi' }).click();
  await page.getByRole('button', { name: /^Pin my current location/ }).click();
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await page.getByRole('button', { name: 'Save address' }).click();

  await expect(page.getByText('42, 5th Cross, Banaswadi 560038')).toBeVisible();
  expect(await seller.get('/addresses')).toMatchObject([
    { lat: 12.9784, lng: 77.6408 },
  ]);
});
