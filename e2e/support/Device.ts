import type { Page } from '@playwright/test';

import { type Activity, ACTIVITY_STORAGE_KEY } from '../../dev/fakes/activity';
import {
  formatSwitchCookie,
  SWITCH_CHANNEL_NAME,
  type SwitchName,
  type SwitchValue,
} from '../../dev/fakes/switchOptions.mts';
import type { Seller } from './Seller';

const APP_PATH = '/preview/app.html';

/** The phone that the app runs on: its storage, switches and system pickers. */
export class Device {
  constructor(private readonly page: Page) {}

  /** Starts the app, or restarts it with its storage kept. */
  async launchApp(): Promise<void> {
    await this.page.goto(APP_PATH);
  }

  /** Starts the app signed in, by storing the session in redux-persist's format. */
  async launchAppAs({ session }: Seller): Promise<void> {
    await this.enterPreviewOrigin();
    const storedSession = JSON.stringify({
      token: JSON.stringify(session.token),
      user: JSON.stringify(session.user),
    });
    await this.page.evaluate(
      value => localStorage.setItem('persist:session', value),
      storedSession,
    );
    await this.launchApp();
  }

  /** Takes effect at once, and lasts across restarts of the app. */
  async setSwitch<Name extends SwitchName>(
    name: Name,
    value: SwitchValue<Name>,
  ): Promise<void> {
    await this.enterPreviewOrigin();
    await this.page.evaluate(
      ({ cookie, channelName, switchName }) => {
        document.cookie = cookie;
        new BroadcastChannel(channelName).postMessage(switchName);
      },
      {
        cookie: `${formatSwitchCookie(name, value)}; path=/`,
        channelName: SWITCH_CHANNEL_NAME,
        switchName: name,
      },
    );
  }

  /** Picks the first `photoCount` samples in the gallery that the app has opened. */
  async pickGalleryPhotos(photoCount: number): Promise<void> {
    const gallery = this.page.getByRole('dialog', { name: 'Photo library' });
    for (let index = 0; index < photoCount; index += 1) {
      await gallery.getByRole('checkbox').nth(index).check();
    }
    await gallery.getByRole('button', { name: /^Add/ }).click();
  }

  /** Returns what the app shared, dialled or opened, newest first. */
  listActivities(): Promise<Activity[]> {
    return this.page.evaluate(
      key => JSON.parse(sessionStorage.getItem(key) ?? '[]'),
      ACTIVITY_STORAGE_KEY,
    );
  }

  /** A new page has no origin, and so neither cookies nor storage. */
  private async enterPreviewOrigin(): Promise<void> {
    if (this.page.url() === 'about:blank') {
      await this.page.goto('/health');
    }
  }
}
