import { launchImageLibrary } from 'react-native-image-picker';

import type { GalleryService } from '@app/services/types';

export const gallery: GalleryService = {
  async pickPhotos(selectionLimit) {
    // The picker treats a `selectionLimit` of 0 as unlimited.
    if (selectionLimit < 1) {
      return [];
    }
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // Skips the picker's HEIC conversion: every photo is re-encoded afterwards.
      assetRepresentationMode: 'current',
    });
    if (response.errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode "${response.errorCode}": ${response.errorMessage}`,
      );
    }
    const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []);
    // Android devices without the system photo picker ignore `selectionLimit`.
    return uris.slice(0, selectionLimit);
  },
};
