// Installs the Expo runtime before the first render, which loads the icon font through it.
import 'expo';

import type { DeviceServices } from '@app/services/types';

import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { location } from './location';
import { network } from './network';
import { photoFiles } from './photoFiles';
import { storage } from './storage';
import { system } from './system';

export const nativeServices: DeviceServices = {
  camera,
  DatePicker,
  gallery,
  haptics,
  location,
  network,
  photoFiles,
  storage,
  system,
};
