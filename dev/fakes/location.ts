import type { LocationResult, LocationService } from '@app/services/types';

import { recordActivity } from './activity';
import { getSwitch } from './switches';
import type { SwitchValue } from './switchOptions.mts';

const FIX_DELAY_MS = 400;
const TIMEOUT_MS = 2500;

const INDIRANAGAR = { lat: 12.9784, lng: 77.6408 };
const MYSURU = { lat: 12.2958, lng: 76.6394 };

const RESULTS: Record<SwitchValue<'location'>, LocationResult> = {
  inArea: { status: 'found', coordinates: INDIRANAGAR },
  farAway: { status: 'found', coordinates: MYSURU },
  denied: { status: 'permissionDenied' },
  servicesOff: { status: 'servicesDisabled' },
  timeout: { status: 'unavailable' },
};

export const location: LocationService = {
  getCurrentPosition() {
    const state = getSwitch('location');
    const delayMs = state === 'timeout' ? TIMEOUT_MS : FIX_DELAY_MS;
    return new Promise(resolve => setTimeout(resolve, delayMs, RESULTS[state]));
  },
  openLocationSettings: () =>
    recordActivity({ type: 'openSettings', text: 'Location settings' }),
};
