import './fakes.css';

import type { DeviceServices } from '@app/services/types';

import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { gallery } from './gallery';
import { location } from './location';
import { network } from './network';
import { createPhotoFiles } from './photoFiles';
import { storage } from './storage';
import { haptics, system } from './system';

export async function createFakeServices(): Promise<DeviceServices> {
  return {
    camera,
    DatePicker,
    gallery,
    haptics,
    location,
    network,
    photoFiles: await createPhotoFiles(),
    storage,
    system,
  };
}
