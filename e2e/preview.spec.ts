import type { Page } from '@playwright/test';

import { expect, test } from './support';

function fetchHealth(page: Page): Promise<string> {
  return page.evaluate(() =>
    fetch('/health').then(
      response => String(response.status),
      () => 'network error',
    ),
  );
}

/** Resolves with the app's socket once the server has accepted its token. */
async function waitForAuthenticatedSocket(page: Page) {
  const socket = await page.waitForEvent('websocket', { timeout: 45_000 });
  await socket.waitForEvent('framereceived');
  return socket;
}

test.describe('preview page', () => {
  test.use({ viewport: { width: 1360, height: 920 }, colorScheme: null });

  test('gives the app a phone-sized window', async ({ page }) => {
    await page.goto('/');

    const appWindow = page.frameLocator('iframe').locator('.phone-window');
    expect(await appWindow.boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('shows the app alone in a narrow window', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await page.goto('/');

    await expect(page).toHaveURL('/preview/app.html');
  });

  test('shows an incoming PIN', async ({ page, phone, request, sms }) => {
    await page.goto('/');

    await request.post('/auth/request-code', { data: { phone } });

    const message = page.getByRole('listitem').filter({ hasText: phone });
    await expect(message).toContainText(await sms.waitForPin(phone));
  });

  test('switches the phone to dark', async ({ page }) => {
    await page.goto('/');

    await page.getByLabel('Dark').check();

    const appBody = page.frameLocator('iframe').locator('body');
    await expect
      .poll(() =>
        appBody.evaluate(
          () => matchMedia('(prefers-color-scheme: dark)').matches,
        ),
      )
      .toBe(true);
  });

  test('disconnects the phone from the panel', async ({ page }) => {
    await page.goto('/');
    expect(await fetchHealth(page)).toBe('200');

    await page.getByLabel('Offline').check();

    expect(await fetchHealth(page)).toBe('network error');
  });
});

test.describe('network switch', () => {
  test('closes the socket while offline, then lets it reconnect', async ({
    device,
    page,
    seller,
  }) => {
    const [socket] = await Promise.all([
      waitForAuthenticatedSocket(page),
      device.launchAppAs(seller),
    ]);

    await device.setSwitch('network', 'offline');
    await expect.poll(() => socket.isClosed()).toBe(true);

    const [newSocket] = await Promise.all([
      waitForAuthenticatedSocket(page),
      device.setSwitch('network', 'online'),
    ]);
    expect(newSocket.isClosed()).toBe(false);
  });
});
