import { wrapLongitude } from '../map-camera';
import type { Coordinates } from '../types';

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapViewport extends MapPoint {
  width: number;
  height: number;
}

/** Puts the map's edge in the Bering Strait, so that no continent is split. */
export const CENTRAL_MERIDIAN = 11;
const UNITS_PER_DEGREE = 4;

/** Every longitude, from 85° N to 58° S. */
export const WORLD_VIEWPORT: MapViewport = { x: -624, y: -340, width: 1248, height: 572 };

/** The Kavrayskiy VII projection, y down. `lngOffset` is in degrees east of `CENTRAL_MERIDIAN`. */
export function projectFromMeridian(lngOffset: number, lat: number): MapPoint {
  return {
    x: 1.5 * lngOffset * Math.sqrt(1 / 3 - (lat / 180) ** 2) * UNITS_PER_DEGREE,
    y: -lat * UNITS_PER_DEGREE,
  };
}

export function projectCoordinates({ lat, lng }: Coordinates): MapPoint {
  return projectFromMeridian(wrapLongitude(lng - CENTRAL_MERIDIAN), lat);
}
