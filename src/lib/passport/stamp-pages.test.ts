import { buildCatalog, buildPlace, buildVisit } from '../../../test-support/builders';
import { indexCatalog } from '../catalog-index';
import { computeProgress } from '../progress';
import { buildStampItems, buildStampPages } from './stamp-pages';

const { collections, places } = buildCatalog();
const catalog = indexCatalog({ collections, places: [...places, buildPlace('retired', { retired: true })] });

function buildPages(datesByPlaceId: Record<string, string[]>) {
  const visitsByPlaceId = new Map(
    Object.entries(datesByPlaceId).map(([id, dates]) => [id, dates.map((visitDate) => buildVisit(id, { visitDate }))]),
  );
  return buildStampPages(catalog, computeProgress(catalog, visitsByPlaceId), visitsByPlaceId);
}

function describePage({ year, cells }) {
  return [year, ...cells.map((cell) => (cell.type === 'stamp' ? cell.place.id : `seal:${cell.chapterIndex ?? 'all'}`))];
}

test('gives a place one stamp, in the year of its first visit', () => {
  expect(buildPages({ bayon: ['2009-05-01', '2025-03-12'] }).map(describePage)).toEqual([['2009', 'bayon']]);
});

test('keeps the stamp of a retired place', () => {
  expect(buildPages({ retired: ['2009-05-01'] }).map(describePage)).toEqual([['2009', 'retired']]);
});

test('puts each seal before the stamp that completed its chapter or collection', () => {
  const pages = buildPages({ bayon: ['2009-05-01'], 'koh-ker': ['2015-01-20'], 'angkor-wat': ['2025-03-12'] });

  expect(pages.map(describePage)).toEqual([
    ['2025', 'seal:all', 'seal:0', 'angkor-wat'],
    ['2015', 'seal:1', 'koh-ker'],
    ['2009', 'bayon'],
  ]);
});

test('does not count seals as stamps', () => {
  expect(buildPages({ 'hagia-sophia': ['2025-03-12'] })).toMatchObject([{ stampCount: 1 }]);
});

test('splits a page into a heading and rows of the column count', () => {
  const pages = buildPages({ 'hagia-sophia': ['2025-03-12'], bayon: ['2025-01-01'] });

  expect(buildStampItems(pages, 3)).toMatchObject([
    { type: 'stampYear' },
    { cells: [{}, {}, {}], isLastRow: false },
    { cells: [{}], isLastRow: true },
  ]);
});
