import { findNearestPlaces } from './distance';
import type { Coordinates } from './types';

/** A Web Mercator camera. At `zoom` 0 the world is `TILE_SIZE` dp wide, and each level doubles that. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

/** In dp. */
export interface MapSize {
  width: number;
  height: number;
}

/** In dp from the camera's center, rightwards and downwards. */
export interface MapOffset {
  x: number;
  y: number;
}

export const TILE_SIZE = 256;
/** The lowest level at which the world still fills a phone's height. */
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
/** Shows a place with the towns, rivers and coast around it. */
export const REGION_ZOOM = 7;
/** Two pins nearer than this, in dp, would have overlapping touch targets. */
export const PIN_SPACING = 44;

const MAX_LATITUDE = 85.05;
const FIT_MARGIN = 36;
const WORLD_CAMERA: MapCamera = { lat: 30, lng: 30, zoom: MIN_ZOOM };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the equivalent of `lng` in [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the distance of `lat` below the equator as a fraction of the world's height. */
function projectLatitude(lat: number): number {
  const radians = (clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return -Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(fraction: number): number {
  const radians = Math.atan(Math.sinh(-fraction * 2 * Math.PI));
  return clampValue((radians * 180) / Math.PI, -MAX_LATITUDE, MAX_LATITUDE);
}

/** Locates `point` on screen, the shorter way around the globe. */
export function projectPoint(camera: MapCamera, point: Coordinates): MapOffset {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (wrapLongitude(point.lng - camera.lng) / 360) * worldSize,
    y: (projectLatitude(point.lat) - projectLatitude(camera.lat)) * worldSize,
  };
}

export function unprojectOffset(camera: MapCamera, { x, y }: MapOffset): Coordinates {
  const worldSize = getWorldSize(camera.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(camera.lat) + y / worldSize),
    lng: wrapLongitude(camera.lng + (x / worldSize) * 360),
  };
}

/** Finds the narrowest range of at most `maxSpan` degrees that holds the most `points`. It may cross the antimeridian. */
function findDensestLongitudeRange(points: readonly Coordinates[], maxSpan: number) {
  const longitudes = new Float64Array(points.map(({ lng }) => lng)).sort();
  const pointCount = longitudes.length;
  let densest = { west: 0, east: 0, span: 0, count: 0 };
  let endIndex = 0;

  longitudes.forEach((west, startIndex) => {
    for (; endIndex < startIndex + pointCount; endIndex += 1) {
      const lng = longitudes[endIndex % pointCount] ?? west;
      if (lng - west + (endIndex < pointCount ? 0 : 360) > maxSpan) break;
    }
    const count = endIndex - startIndex;
    const east = longitudes[(endIndex - 1) % pointCount] ?? west;
    const span = east - west + (endIndex > pointCount ? 360 : 0);
    if (count > densest.count || (count === densest.count && span < densest.span))
      densest = { west, east, span, count };
  });
  return densest;
}

/** Frames `points` in `size`. When they are too far apart even for `MIN_ZOOM`, frames as many as fit. */
export function fitCamera(points: readonly Coordinates[], size: MapSize, maxZoom = MAX_ZOOM): MapCamera {
  if (points.length === 0) return WORLD_CAMERA;
  const width = Math.max(size.width - 2 * FIT_MARGIN, PIN_SPACING);
  const height = Math.max(size.height - 2 * FIT_MARGIN, PIN_SPACING);
  const { west, east, span } = findDensestLongitudeRange(points, (width / getWorldSize(MIN_ZOOM)) * 360);

  let north = -90;
  let south = 90;
  for (const { lat, lng } of points) {
    const isInRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
    if (isInRange && lat > north) north = lat;
    if (isInRange && lat < south) south = lat;
  }

  const top = projectLatitude(north);
  const bottom = projectLatitude(south);
  const worldSize = Math.min(width / (span / 360), height / Math.abs(bottom - top));
  return {
    lat: unprojectLatitude((top + bottom) / 2),
    lng: wrapLongitude(west + span / 2),
    zoom: clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom),
  };
}

/** Centers on `target` at the lowest zoom, from `REGION_ZOOM` up, that keeps its pin clear of all other `points`. */
export function focusCamera(target: Coordinates, points: readonly Coordinates[]): MapCamera {
  const camera = { lat: target.lat, lng: target.lng, zoom: REGION_ZOOM };
  const neighbor = findNearestPlaces(points, target, { limit: 2 }).find(({ place }) => place !== target);
  if (!neighbor) return camera;

  const { x, y } = projectPoint(camera, neighbor.place);
  const zoom = REGION_ZOOM + Math.ceil(Math.log2(PIN_SPACING / Math.hypot(x, y)));
  return { ...camera, zoom: clampValue(zoom, REGION_ZOOM, MAX_ZOOM) };
}
