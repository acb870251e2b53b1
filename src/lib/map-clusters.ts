import Supercluster from 'supercluster';

import {
  clampZoom,
  fitCamera,
  getWorldSize,
  MAX_ZOOM,
  PIN_SPACING,
  TILE_SIZE,
  unprojectOffset,
  wrapLongitude,
  type MapCamera,
  type MapSize,
} from './map-camera';
import type { Coordinates } from './types';

interface PlaceGroup<Place> {
  places: [Place, ...Place[]];
}

/** One marker: a single place, or several whose pins would overlap. */
export type PlaceCluster<Place> = Coordinates & PlaceGroup<Place>;

/** How far past each edge of the view, in dp, markers are ready for a pan. */
const OVERSCAN = 100;
/** In dp; below `PIN_SPACING`, so the places of one cell would be clustered anyway. */
const CELL_SIZE = 34;

/** Groups the places in view by grid cell, which bounds supercluster's input by the view's area, not the catalog's size. */
function groupVisiblePlaces<Place extends Coordinates>(places: readonly Place[], camera: MapCamera, size: MapSize) {
  const halfHeight = size.height / 2 + OVERSCAN;
  const north = unprojectOffset(camera, { x: 0, y: -halfHeight }).lat;
  const south = unprojectOffset(camera, { x: 0, y: halfHeight }).lat;
  const halfLngSpan = ((size.width / 2 + OVERSCAN) / getWorldSize(camera.zoom)) * 360;
  const columnCount = Math.ceil(getWorldSize(Math.floor(camera.zoom)) / CELL_SIZE);
  const cellsPerDegree = columnCount / 360;

  const groupByCell = new Map<number, PlaceGroup<Place>>();
  for (const place of places) {
    const { lat, lng } = place;
    if (lat > north || lat < south || Math.abs(wrapLongitude(lng - camera.lng)) > halfLngSpan) continue;
    const cell = Math.floor((lng + 180) * cellsPerDegree) * columnCount + Math.floor((lat + 90) * cellsPerDegree);
    const group = groupByCell.get(cell);
    if (group) group.places.push(place);
    else groupByCell.set(cell, { places: [place] });
  }
  return [...groupByCell.values()];
}

/** Clusters the `places` that `camera` shows in a view of `size`. At `MAX_ZOOM` every place has its own marker. */
export function clusterPlaces<Place extends Coordinates>(
  places: readonly Place[],
  camera: MapCamera,
  size: MapSize,
): PlaceCluster<Place>[] {
  const zoom = Math.floor(camera.zoom);
  const groups = groupVisiblePlaces(places, camera, size);
  if (zoom >= MAX_ZOOM) return groups.flatMap((group) => group.places.map(createSingleCluster));

  const index = new Supercluster<PlaceGroup<Place>, PlaceGroup<Place>>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE,
    radius: PIN_SPACING,
    map: (group) => ({ places: [...group.places] }),
    reduce: (merged, group) => void merged.places.push(...group.places),
  });
  // Longitudes are relative to the camera, so that neighbors across the antimeridian merge too.
  index.load(
    groups.map((group) => ({
      type: 'Feature',
      properties: group,
      geometry: { type: 'Point', coordinates: [wrapLongitude(group.places[0].lng - camera.lng), group.places[0].lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    if (properties.places.length === 1) return createSingleCluster(properties.places[0]);
    const [relativeLng = 0, lat = 0] = geometry.coordinates;
    return { lat, lng: wrapLongitude(relativeLng + camera.lng), places: properties.places };
  });
}

function createSingleCluster<Place extends Coordinates>(place: Place): PlaceCluster<Place> {
  return { lat: place.lat, lng: place.lng, places: [place] };
}

/** Frames the places of `cluster` at least one level closer than `camera`, so that repeated taps always split it. */
export function expandCluster(cluster: PlaceCluster<Coordinates>, camera: MapCamera, size: MapSize): MapCamera {
  const fitted = fitCamera(cluster.places, size);
  return { ...fitted, zoom: clampZoom(Math.max(fitted.zoom, Math.floor(camera.zoom) + 1)) };
}
