import { areas } from '@app/testing/fixtures';

import { findNearestArea, getDistanceKm } from './distance';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;
const [area] = areas;

function getPositionNorthOfArea(distanceKm) {
  return {
    lat: area.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE,
    lng: area.lng,
  };
}

test('Delhi is 1,148 km from Mumbai', () => {
  const delhi = { lat: 28.6139, lng: 77.209 };
  const mumbai = { lat: 19.076, lng: 72.8777 };

  expect(getDistanceKm(delhi, mumbai)).toBeCloseTo(1148, 0);
});

test('the nearest of several areas in range is chosen', () => {
  expect(findNearestArea(areas, { lat: 12.93, lng: 77.62 }).name).toBe(
    'Koramangala',
  );
});

test('an area at 14.99 km is found, although that is outside its radius', () => {
  expect(findNearestArea([area], getPositionNorthOfArea(14.99))).toBe(area);
});

test('an area at 15.01 km is out of range', () => {
  expect(
    findNearestArea([area], getPositionNorthOfArea(15.01)),
  ).toBeUndefined();
});
