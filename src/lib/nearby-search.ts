import { findNearestPlaces, type PlaceDistance } from './distance';
import { wrapLongitude } from './map-camera';
import type { CatalogPlace, Coordinates } from './types';

/** Where Nearby searches. Only a `point`, which the user picked on the map, may be sent to the server. */
export type SearchCenter = Coordinates & ({ kind: 'device' | 'point' } | { kind: 'place'; place: CatalogPlace });

/** Four decimals are about 11 m. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(4));
}

export function createPointCenter({ lat, lng }: Coordinates): SearchCenter {
  return { kind: 'point', lat: roundCoordinate(lat), lng: roundCoordinate(wrapLongitude(lng)) };
}

export function createPlaceCenter(place: CatalogPlace): SearchCenter {
  return { kind: 'place', lat: place.lat, lng: place.lng, place };
}

/** Lists the places nearest to `center` at any distance. A place is not a result of its own search. */
export function findPlacesAround(places: CatalogPlace[], center: SearchCenter): PlaceDistance<CatalogPlace>[] {
  const candidates = center.kind === 'place' ? places.filter(({ id }) => id !== center.place.id) : places;
  return findNearestPlaces(candidates, center, {});
}
