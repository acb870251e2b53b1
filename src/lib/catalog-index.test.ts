import { buildCollection, buildPlace } from '../../test-support/builders';
import { findStoryPosition, indexCatalog } from './catalog-index';

const chersonesus = buildPlace('chersonesus', { collectionId: 'rus' });
const catalog = indexCatalog({
  collections: [buildCollection('byzantium', [['walls'], ['chersonesus']]), buildCollection('rus', [['chersonesus']])],
  places: [chersonesus],
});

test('locates a place in the collection that defines it', () => {
  expect(findStoryPosition(catalog, chersonesus).collection.id).toBe('rus');
});

test('locates a place in the requested collection', () => {
  expect(findStoryPosition(catalog, chersonesus, 'byzantium')).toMatchObject({ chapterIndex: 1, placeIndex: 1 });
});

test('ignores a requested collection that does not exist', () => {
  expect(findStoryPosition(catalog, chersonesus, 'atlantis').collection.id).toBe('rus');
});
