import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type {
  LocationFailure,
  LocationResult,
  LocationService,
} from '@app/services/types';

type Accuracy = 'high' | 'low';

const TIMEOUT_MS = 10_000;
const MAXIMUM_AGE_MS = 60_000;

Geolocation.setRNConfiguration({
  // iOS prompts inside `getCurrentPosition`. On Android the app prompts, because
  // the library does not report which accuracy was granted.
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

/** Resolves to the highest granted accuracy, or to null if permission is denied. */
async function requestAndroidPermission(): Promise<Accuracy | null> {
  const statuses = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  if (statuses['android.permission.ACCESS_FINE_LOCATION'] === 'granted') {
    return 'high';
  }
  if (statuses['android.permission.ACCESS_COARSE_LOCATION'] === 'granted') {
    return 'low';
  }
  return null;
}

function requestPosition(
  accuracy: Accuracy,
): Promise<GeolocationResponse | GeolocationError> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: accuracy === 'high',
      timeout: TIMEOUT_MS,
      maximumAge: MAXIMUM_AGE_MS,
    });
  });
}

function classifyError(error: GeolocationError): LocationFailure {
  // iOS reports disabled location services as a denied permission.
  if (error.code === error.PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  // On Android this code means that no permitted location provider is enabled.
  if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return 'servicesDisabled';
  }
  return 'unavailable';
}

async function findPosition(): Promise<LocationResult> {
  const accuracy =
    Platform.OS === 'android' ? await requestAndroidPermission() : 'high';
  if (accuracy === null) {
    return { status: 'permissionDenied' };
  }
  let response = await requestPosition(accuracy);
  if ('code' in response && response.code === response.TIMEOUT) {
    response = await requestPosition('low');
  }
  if ('code' in response) {
    return { status: classifyError(response) };
  }
  const { latitude, longitude } = response.coords;
  return { status: 'found', coordinates: { lat: latitude, lng: longitude } };
}

export const location: LocationService = {
  // The permission request rejects if Android has no foreground activity.
  getCurrentPosition: () =>
    findPosition().catch(() => ({ status: 'unavailable' })),

  // iOS has no public URL for the Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
