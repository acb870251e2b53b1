import { buildCatalog } from '../../../test-support/builders';
import { indexCatalog } from '../catalog-index';
import { buildMarkerLayers } from './map-markers';

function countMarkers(visitedPlaceIds: string[]) {
  const layers = buildMarkerLayers(indexCatalog(buildCatalog()), new Set(visitedPlaceIds));
  return layers.flatMap(({ pathData }) => pathData.match(/M/g)).length;
}

test('marks no place without a visit', () => {
  expect(countMarkers([])).toBe(0);
});

test('marks distant places separately', () => {
  expect(countMarkers(['bayon', 'hagia-sophia'])).toBe(2);
});

test('gives neighbouring places one marker', () => {
  expect(countMarkers(['bayon', 'angkor-wat'])).toBe(1);
});
