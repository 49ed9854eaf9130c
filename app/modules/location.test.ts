import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from '@react-native-community/geolocation';

import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const POSITION = { coords: { latitude: 12.97, longitude: 77.64 } };
const FOUND = { status: 'found', coordinates: { lat: 12.97, lng: 77.64 } };

function mockPermissions({ fine, coarse }) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

/** Each outcome is the name of an error code, or a position. */
function mockPositions({ highAccuracy, lowAccuracy }) {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) => {
      const outcome = enableHighAccuracy ? highAccuracy : lowAccuracy;
      return typeof outcome === 'string'
        ? onError({ code: ERROR_CODES[outcome], message: '', ...ERROR_CODES })
        : onSuccess(outcome);
    },
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    mockPermissions({ fine: 'granted', coarse: 'granted' });
  });

  test('finds the position at high accuracy', async () => {
    mockPositions({ highAccuracy: POSITION, lowAccuracy: 'TIMEOUT' });

    expect(await location.getCurrentPosition()).toEqual(FOUND);
  });

  test('finds the position when only approximate location is granted', async () => {
    mockPermissions({ fine: 'denied', coarse: 'granted' });
    // AndroidLocationManager refuses the GPS provider without the fine permission.
    mockPositions({
      highAccuracy: 'POSITION_UNAVAILABLE',
      lowAccuracy: POSITION,
    });

    expect(await location.getCurrentPosition()).toEqual(FOUND);
  });

  test('retries at low accuracy after a timeout', async () => {
    mockPositions({ highAccuracy: 'TIMEOUT', lowAccuracy: POSITION });

    expect(await location.getCurrentPosition()).toEqual(FOUND);
  });

  test('reports unavailable after exactly one retry', async () => {
    mockPositions({ highAccuracy: 'TIMEOUT', lowAccuracy: 'TIMEOUT' });

    expect(await location.getCurrentPosition()).toEqual({
      status: 'unavailable',
    });
    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(2);
  });

  test.each(['denied', 'never_ask_again'])(
    'reports permissionDenied for the status %s',
    async status => {
      mockPermissions({ fine: status, coarse: status });

      expect(await location.getCurrentPosition()).toEqual({
        status: 'permissionDenied',
      });
    },
  );

  test('reports servicesDisabled when no provider is enabled', async () => {
    mockPositions({
      highAccuracy: 'POSITION_UNAVAILABLE',
      lowAccuracy: 'POSITION_UNAVAILABLE',
    });

    expect(await location.getCurrentPosition()).toEqual({
      status: 'servicesDisabled',
    });
  });

  test('reports unavailable when the permission request rejects', async () => {
    PermissionsAndroid.requestMultiple.mockRejectedValue(
      new Error('E_INVALID_ACTIVITY'),
    );

    expect(await location.getCurrentPosition()).toEqual({
      status: 'unavailable',
    });
  });

  test('opens the system location settings', async () => {
    await location.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('finds the position without an Android permission', async () => {
    mockPermissions({ fine: 'denied', coarse: 'denied' });
    mockPositions({ highAccuracy: POSITION, lowAccuracy: 'TIMEOUT' });

    expect(await location.getCurrentPosition()).toEqual(FOUND);
  });

  test.each([
    ['PERMISSION_DENIED', 'permissionDenied'],
    ['POSITION_UNAVAILABLE', 'unavailable'],
  ])('reports %s as %s', async (errorName, status) => {
    mockPositions({ highAccuracy: errorName, lowAccuracy: errorName });

    expect(await location.getCurrentPosition()).toEqual({ status });
  });

  test('opens the settings page of the app', async () => {
    await location.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
