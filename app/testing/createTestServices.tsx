import { type ReactElement, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type {
  DeviceServices,
  KeyValueStorage,
  ViewfinderProps,
} from '@app/services';

import { photoUrls } from './photoUrls';

export type ServiceOverrides = {
  [Name in Exclude<keyof DeviceServices, 'DatePicker'>]?: Partial<
    DeviceServices[Name]
  >;
} & Partial<Pick<DeviceServices, 'DatePicker'>>;

export function createMemoryStorage(): KeyValueStorage & {
  values: Map<string, string>;
} {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

function Viewfinder({ ref, style }: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => 'file:///cache/capture.jpg',
  }));
  return (
    <View style={style} testID="viewfinder">
      <Image
        aria-hidden
        source={{ uri: photoUrls[0] }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function doNothing(): void {}

/** A device on which everything is permitted and succeeds, unless `overrides` says otherwise. */
export function createTestServices(
  overrides: ServiceOverrides = {},
): DeviceServices {
  let photoCount = 0;
  return {
    camera: {
      hasPermission: () => true,
      requestPermission: async () => 'granted',
      Viewfinder,
      ...overrides.camera,
    },
    DatePicker: overrides.DatePicker ?? (() => null),
    gallery: {
      pickPhotos: async () => ['content://media/1'],
      ...overrides.gallery,
    },
    haptics: {
      playSelection: doNothing,
      playSuccess: doNothing,
      playError: doNothing,
      ...overrides.haptics,
    },
    location: {
      getCurrentPosition: async () => ({
        status: 'found',
        coordinates: { lat: 12.9784, lng: 77.6408 },
      }),
      openLocationSettings: async () => {},
      ...overrides.location,
    },
    network: { subscribe: () => doNothing, ...overrides.network },
    photoFiles: {
      saveCompressedPhoto: async () => `photo-${++photoCount}.jpg`,
      getPhotoUri: fileName =>
        photoUrls[Number(fileName.replace(/\D/g, '')) % photoUrls.length],
      hasPhoto: () => true,
      createUploadBody: fileName => {
        const body = new FormData();
        body.append('photo', fileName);
        return body;
      },
      deletePhoto: doNothing,
      deleteAllPhotos: doNothing,
      ...overrides.photoFiles,
    },
    storage: { ...createMemoryStorage(), ...overrides.storage },
    system: {
      getLanguageTag: () => 'en-IN',
      hideSplashScreen: doNothing,
      openAppSettings: async () => {},
      openUrl: async () => {},
      shareText: async () => {},
      shareJsonFile: async () => {},
      deleteSharedFiles: doNothing,
      ...overrides.system,
    },
  };
}
