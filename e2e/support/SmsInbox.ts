import { type APIRequestContext, expect } from '@playwright/test';

import { formatE164 } from './phones';
import { requestJson } from './requests';

const PIN_PATTERN = /^\d{6}\b/;

/** The messages that the worker has sent. */
export class SmsInbox {
  constructor(private readonly request: APIRequestContext) {}

  /** Returns the texts sent to `phone`, newest first. */
  private async listTexts(phone: string): Promise<string[]> {
    const messages = await requestJson<{ text: string }[]>(
      this.request,
      '/dev/sms',
      { params: { phone: formatE164(phone) } },
    );
    return messages.map(message => message.text);
  }

  /** Waits until `phone` has received a PIN, and returns the newest. */
  async waitForPin(phone: string): Promise<string> {
    let pins: string[] = [];
    await expect
      .poll(async () => {
        const texts = await this.listTexts(phone);
        pins = texts.flatMap(text => text.match(PIN_PATTERN) ?? []);
        return pins.length;
      }, `PIN count of phone=${phone}`)
      .toBeGreaterThan(0);
    return pins[0]!;
  }
}
