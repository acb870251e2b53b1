import { buildCatalog, buildVisit } from '../../test-support/builders';
import { indexCatalog } from './catalog-index';
import { findCollectionInProgress } from './next-place';

const catalog = indexCatalog(buildCatalog());

test('skips a more recently visited collection that is complete', () => {
  const visitsByPlaceId = new Map([
    ['bayon', [buildVisit('bayon', { visitDate: '2020-01-01' })]],
    ['hagia-sophia', [buildVisit('hagia-sophia', { visitDate: '2026-01-01' })]],
  ]);

  expect(findCollectionInProgress(catalog, visitsByPlaceId).collection.id).toBe('khmer');
});

test('finds no collection without visits', () => {
  expect(findCollectionInProgress(catalog, new Map())).toBeUndefined();
});
