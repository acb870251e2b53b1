import type { Coordinates } from './types';

export const NEARBY_RADII_KM = [5, 25, 100] as const;
export const NEARBY_RESULT_LIMIT = 50;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface PlaceDistance<Place> {
  place: Place;
  distanceKm: number;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  // Rounding can push antipodal points just past 1, where asin is undefined.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns at most `limit` places within `radiusKm` of `center`, nearest first. */
export function findNearestPlaces<Place extends Coordinates>(
  places: readonly Place[],
  center: Coordinates,
  { radiusKm = Infinity, limit = NEARBY_RESULT_LIMIT }: { radiusKm?: number; limit?: number },
): PlaceDistance<Place>[] {
  // Keeping only the best `limit` avoids sorting the whole catalog when the radius is unlimited.
  const nearest: PlaceDistance<Place>[] = [];
  for (const place of places) {
    const distanceKm = computeDistanceKm(center, place);
    if (distanceKm > (nearest[limit - 1]?.distanceKm ?? radiusKm)) continue;
    const index = nearest.findIndex((entry) => entry.distanceKm > distanceKm);
    nearest.splice(index === -1 ? nearest.length : index, 0, { place, distanceKm });
    if (nearest.length > limit) nearest.pop();
  }
  return nearest;
}
