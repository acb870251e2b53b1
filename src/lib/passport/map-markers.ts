import { getPlaceHue, type CatalogIndex } from '../catalog-index';
import type { VisitedPlaceIds } from '../progress';
import { projectCoordinates, WORLD_VIEWPORT } from './map-projection';

/** The markers of one colour as a single path, so that thousands of visits add no more SVG nodes than a few. */
export interface MarkerLayer {
  hue: number;
  /** A short segment for each marker, to be stroked `MARKER_DIAMETER` wide with round caps. */
  pathData: string;
}

export const MARKER_DIAMETER = 22;
const CELL_SIZE = MARKER_DIAMETER / 2;

/** Marks the visited places. Only the first in each grid cell gets a marker, which would cover the others. */
export function buildMarkerLayers(catalog: CatalogIndex, visited: VisitedPlaceIds): MarkerLayer[] {
  const markedCellIndexes = new Set<number>();
  const pathDataByHue = new Map<number, string>();

  catalog.placeById.forEach((place) => {
    if (!visited.has(place.id)) return;
    const { x, y } = projectCoordinates(place);
    const cellIndex = Math.round(y / CELL_SIZE) * WORLD_VIEWPORT.width + Math.round(x / CELL_SIZE);
    if (markedCellIndexes.has(cellIndex)) return;

    markedCellIndexes.add(cellIndex);
    const hue = getPlaceHue(catalog, place);
    pathDataByHue.set(hue, `${pathDataByHue.get(hue) ?? ''}M${Math.round(x)} ${Math.round(y)}h.1`);
  });
  return Array.from(pathDataByHue, ([hue, pathData]) => ({ hue, pathData }));
}
