import { expect, test } from './support';
import { requestPin, signIn } from './support/signIn';

test('1. New number', async ({ device, page, phone, sms }) => {
  await device.launchApp();

  await signIn({ page, phone, sms });

  await expect(
    page.getByRole('heading', { name: 'Where should we pick up?' }),
  ).toBeVisible();
});

test('2. Wrong PIN', async ({ device, page, phone, sms }) => {
  await device.launchApp();
  const pin = await requestPin({ page, phone, sms });
  const wrongPin = pin === '111111' ? '222222' : '111111';
  const pinInput = page.getByRole('textbox', { name: '6-digit PIN' });

  for (const attemptsRemaining of [4, 3, 2, 1]) {
    await pinInput.pressSequentially(wrongPin);
    await expect(page.getByRole('alert')).toContainText(
      `${attemptsRemaining} tr`,
    );
  }
  await pinInput.pressSequentially(wrongPin);

  await expect(
    page.getByText('This number is locked').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Resend in (15:00|14:\d\d)$/ }),
  ).toBeDisabled();

  await test.step('the countdown survives a restart', async () => {
    await device.launchApp();
    await expect(page.getByRole('timer')).toHaveText(
      /^Try again in (15:00|14:\d\d)$/,
    );
  });
});

test('3. GPS denied', async ({ device, page, phone, sms }) => {
  await device.setSwitch('location', 'denied');
  await device.launchApp();
  await signIn({ page, phone, sms });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(
    page.getByText(/Location access is off for Tarazu/),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Koramangala' }).click();
  await expect(
    page.getByRole('button', { name: /^Pickup area: Koramangala/ }),
  ).toBeVisible();
});

test('GPS selects the nearest area', async ({ device, page, phone, sms }) => {
  await device.launchApp();
  await signIn({ page, phone, sms });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(
    page.getByRole('button', { name: /^Pickup area: Indiranagar/ }),
  ).toBeVisible();
});

test('the first PIN still works after a restart and a refused second request', async ({
  device,
  page,
  seller,
  sms,
}) => {
  await device.launchApp();
  await requestPin({ page, phone: seller.phone, sms });
  await device.launchApp();

  await signIn({ page, phone: seller.phone, sms });

  await expect(page.getByRole('button', { name: 'Book pickup' })).toBeVisible();
});
