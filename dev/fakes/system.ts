import type { HapticsService, SystemService } from '@app/services/types';

import { recordActivity } from './activity';
import { getSwitch } from './switches';

export const system: SystemService = {
  getLanguageTag: () => getSwitch('language'),
  hideSplashScreen: () => document.getElementById('splash')?.remove(),
  openAppSettings: () =>
    recordActivity({ type: 'openSettings', text: 'App settings' }),
  openUrl: url => recordActivity({ type: 'openUrl', text: url }),
  shareText: ({ message }) => recordActivity({ type: 'share', text: message }),
  shareJsonFile: ({ json }) => recordActivity({ type: 'share', text: json }),
  deleteSharedFiles() {},
};

export const haptics: HapticsService = {
  playSelection() {},
  playSuccess() {},
  playError() {},
};
