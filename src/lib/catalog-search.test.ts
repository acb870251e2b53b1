import { buildCollection, buildPlace, buildText } from '../../test-support/builders';
import { indexCatalog } from './catalog-index';
import { buildCatalogSearchIndex } from './catalog-search';
import { searchEntries } from './search';

function searchTitles(query, places) {
  const index = buildCatalogSearchIndex(indexCatalog({ collections: [], places }), () => ['Cambodia', 'Камбоджа']);
  return searchEntries(index.places, query).map(({ title }) => title.en);
}

const buildTitledPlace = (title, overrides = {}) => buildPlace('id', { title: buildText(title, null), ...overrides });

test.each([
  ['my son', 'Mỹ Sơn'],
  ['chelm', 'Chełm'],
  ['  ANGKOR   wat ', 'Angkor Wat'],
  ['wat angk', 'Angkor Wat'],
  ['thingvellir', 'Þingvellir'],
  ['tu duc', 'Tomb of Tự Đức'],
  ['hadrians', 'Hadrian’s Wall'],
  ['st. sophia', 'Saint Sophia'],
  ['saint vitus', 'St Vitus'],
  ['ангкор ват', 'Ангкор-Ват'],
  ["кам'янець", 'Кам’янець'],
  ['кам’янець', 'Кам’янець'],
  ['камʼянець', 'Кам’янець'],
  ['сьогун', 'Сьоґун'],
])('"%s" finds %s', (query, title) => {
  expect(searchTitles(query, [buildTitledPlace(title), buildTitledPlace('Other')])).toEqual([title]);
});

test.each(['', '  ', '.*', 'gkor'])('"%s" finds nothing', (query) => {
  expect(searchTitles(query, [buildTitledPlace('Angkor Wat')])).toEqual([]);
});

test('finds a place by its country', () => {
  expect(searchTitles('камбоджа', [buildTitledPlace('Bayon')])).toEqual(['Bayon']);
});

test('ranks the start of a title, then the rest of a title, then a locality', () => {
  const places = [
    buildTitledPlace('Golden Gate', { locality: buildText('Kyiv') }),
    buildTitledPlace('Old Kyiv'),
    buildTitledPlace('Kyiv Lavra'),
  ];

  expect(searchTitles('kyiv', places)).toEqual(['Kyiv Lavra', 'Old Kyiv', 'Golden Gate']);
});

test('finds a collection by its title in the other language', () => {
  const collection = buildCollection('byzantium', [['id']], { title: buildText('Byzantium', 'Візантія') });
  const index = buildCatalogSearchIndex(indexCatalog({ collections: [collection], places: [] }), () => []);

  expect(searchEntries(index.collections, 'візан')).toEqual([collection]);
});

test.each([
  { query: 'cambodia', placeCount: 3, expectedMatchCount: 1 },
  { query: 'siem reap', placeCount: 3, expectedMatchCount: 1 },
  { query: 'siem reap', placeCount: 2, expectedMatchCount: 0 },
])(
  '"$query" finds $expectedMatchCount collections with $placeCount places there',
  ({ query, placeCount, expectedMatchCount }) => {
    const places = Array.from({ length: placeCount }, (_, index) =>
      buildPlace(`place-${index}`, { locality: buildText('Siem Reap') }),
    );
    const collections = [buildCollection('khmer', [places.map(({ id }) => id)])];
    const index = buildCatalogSearchIndex(indexCatalog({ collections, places }), () => ['Cambodia']);

    expect(searchEntries(index.collections, query)).toHaveLength(expectedMatchCount);
  },
);
