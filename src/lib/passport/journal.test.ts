import { buildCollection, buildPlace, buildVisit } from '../../../test-support/builders';
import { indexCatalog } from '../catalog-index';
import { buildJournal, EMPTY_JOURNAL_FILTER, listVisitedCollections, listVisitYears } from './journal';

const catalog = indexCatalog({
  collections: [buildCollection('khmer', [['bayon', 'shared']]), buildCollection('siam', [['shared', 'sukhothai']])],
  places: [
    buildPlace('bayon'),
    buildPlace('shared'),
    buildPlace('sukhothai', { collectionId: 'siam' }),
    buildPlace('retired', { collectionId: 'siam', retired: true }),
  ],
});

function describeJournal(visits, filter = {}) {
  const items = buildJournal(catalog, visits, { ...EMPTY_JOURNAL_FILTER, ...filter });
  return items.map((item) => (item.type === 'visit' ? item.place.id : item.key));
}

test('groups visits under their months, latest first', () => {
  const visits = [
    buildVisit('bayon', { visitDate: '2024-03-30' }),
    buildVisit('bayon', { visitDate: '2025-03-01' }),
    buildVisit('sukhothai', { visitDate: '2025-03-09' }),
  ];

  expect(describeJournal(visits)).toEqual(['2025-03', 'sukhothai', 'bayon', '2024-03', 'bayon']);
});

test('does not list a visit known only by year under January', () => {
  const visits = [
    buildVisit('bayon', { visitDate: '2009-01-01', datePrecision: 'year' }),
    buildVisit('sukhothai', { visitDate: '2009-01-01' }),
  ];

  expect(describeJournal(visits)).toEqual(['2009-01', 'sukhothai', '2009', 'bayon']);
});

test('applies the collection and the year together', () => {
  const visits = [
    buildVisit('bayon', { visitDate: '2024-03-30' }),
    buildVisit('sukhothai', { visitDate: '2024-04-02' }),
    buildVisit('sukhothai', { visitDate: '2025-03-09' }),
  ];

  expect(describeJournal(visits, { collectionId: 'siam', year: '2024' })).toEqual(['2024-04', 'sukhothai']);
});

test.each(['shared', 'retired'])('matches a collection with its %s place', (placeId) => {
  expect(describeJournal([buildVisit(placeId)], { collectionId: 'siam' })).toContain(placeId);
});

test('skips a visit to a place that the cached catalog lacks', () => {
  expect(describeJournal([buildVisit('unknown')])).toEqual([]);
});

test('lists each year of the visits once, latest first', () => {
  const visits = ['2009-05-01', '2025-03-12', '2009-06-01'].map((visitDate) => buildVisit('bayon', { visitDate }));

  expect(listVisitYears(visits)).toEqual(['2025', '2009']);
});

test.each([
  ['bayon', ['khmer']],
  ['shared', ['khmer', 'siam']],
  ['retired', ['siam']],
])('lists the collections that match a visit to %s', (placeId, expectedIds) => {
  expect(listVisitedCollections(catalog, new Set([placeId])).map(({ id }) => id)).toEqual(expectedIds);
});
