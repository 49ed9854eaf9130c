import type { Area } from '@app/api';
import type { Coordinates } from '@app/services';

export const MAX_AREA_DISTANCE_KM = 15;

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns undefined if no area's center is within `MAX_AREA_DISTANCE_KM`. */
export function findNearestArea(
  areas: Area[],
  position: Coordinates,
): Area | undefined {
  const [nearest] = areas
    .map(area => ({ area, distanceKm: getDistanceKm(position, area) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_AREA_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.area;
}
