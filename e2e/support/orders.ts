import type { Locator, Page } from '@playwright/test';

/** Goes from Home to Order detail, for a seller who has exactly one order. */
export async function openOnlyOrder(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^My orders/ }).click();
  await page.getByTestId('order-row').click();
}

export function getOrderStatus(page: Page): Locator {
  return page.getByRole('status', { name: /^Status/ });
}
