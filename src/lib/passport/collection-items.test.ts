import { buildCollection, buildVisit } from '../../../test-support/builders';
import { indexCatalog } from '../catalog-index';
import { computeProgress } from '../progress';
import { buildCollectionItems, listPreviewPlaceIds } from './collection-items';

const collections = [
  buildCollection('first', [['a']]),
  buildCollection('second', [['b']]),
  buildCollection('third', [['c', 'd', 'e', 'f']]),
];

function describeItems(visitedPlaceIds: string[]) {
  const progress = computeProgress(indexCatalog({ collections, places: [] }), new Set(visitedPlaceIds));
  return buildCollectionItems(progress).map((item) => item.progress?.collection.id ?? 'heading');
}

test('lists started collections first, most visited at the top', () => {
  expect(describeItems(['b', 'c', 'd'])).toEqual(['third', 'second', 'heading', 'first']);
});

test('omits the heading when every collection is started', () => {
  expect(describeItems(['a', 'b', 'c'])).toEqual(['first', 'second', 'third']);
});

test('previews the latest stamps, then the next unvisited place', () => {
  const visitsByPlaceId = new Map([
    ['c', [buildVisit('c', { visitDate: '2020-01-01' })]],
    ['f', [buildVisit('f', { visitDate: '2024-01-01' })]],
  ]);

  expect(listPreviewPlaceIds(collections[2], visitsByPlaceId, 3)).toEqual(['f', 'c', 'd']);
});
