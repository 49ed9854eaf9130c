import { Linking, Share } from 'react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import BootSplash from 'react-native-bootsplash';

import type { SystemService } from '@app/services/types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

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

  async shareJsonFile({ title, fileName, json }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
