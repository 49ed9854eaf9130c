import { Linking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { SystemService } from '@app/services/types';

export const system: SystemService = {
  getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,

  hideSplashScreen() {
    BootSplash.hide({ fade: true });
  },

  openAppSettings: () => Linking.openSettings(),

  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels its confirmation of a `tel:` URL.
      if (!(await Linking.canOpenURL(url))) {
        throw error;
      }
    }
  },

  async shareText({ title, message }) {
    // Android reads `title`; iOS reads `subject`.
    await Share.share({ title, message }, { subject: title });
  },
};
