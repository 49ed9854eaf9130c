import type { Page } from '@playwright/test';

import type { SmsInbox } from './SmsInbox';

interface Fixtures {
  page: Page;
  phone: string;
  sms: SmsInbox;
}

/** Submits `phone` on Phone entry, and returns the first PIN that it receives. */
export async function requestPin({
  page,
  phone,
  sms,
}: Fixtures): Promise<string> {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('button', { name: 'Get PIN' }).click();
  return sms.waitForPin(phone);
}

/** Signs in through the screens, starting on Phone entry. */
export async function signIn(fixtures: Fixtures): Promise<void> {
  const pin = await requestPin(fixtures);
  await fixtures.page.getByRole('textbox', { name: '6-digit PIN' }).fill(pin);
}
