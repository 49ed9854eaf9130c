import type { LocationResult } from '@app/services';
import type { Scenario } from '@app/testing/createTestRuntime';

export const firstUse: Scenario = { user: { areaId: null } };

export const areaChange: Scenario = {
  routes: [{ name: 'Profile' }, { name: 'AreaSelect' }],
};

export const inMysuru: LocationResult = {
  status: 'found',
  coordinates: { lat: 12.2958, lng: 76.6394 },
};

export function createLocationServices(
  result: LocationResult | Promise<LocationResult>,
): Scenario['services'] {
  return { location: { getCurrentPosition: async () => result } };
}
