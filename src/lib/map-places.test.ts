import { buildCatalog, buildPlace } from '../../test-support/builders';
import { findStoryPosition, indexCatalog } from './catalog-index';
import { findStoryNeighbors, getPinStatus, listMapPlaces } from './map-places';

const { collections, places } = buildCatalog();
const [angkorWat, bayon, kohKer, hagiaSophia] = places;
const catalog = indexCatalog({ collections, places: [...places, buildPlace('retired', { retired: true })] });
const viewer = {
  hasPremium: false,
  savedPlaceIds: new Set(['angkor-wat', 'bayon']),
  visitedPlaceIds: new Set(['angkor-wat']),
};

test.each([
  ['visited', angkorWat],
  ['saved', bayon],
  ['notVisited', kohKer],
  ['locked', hagiaSophia],
])('getPinStatus returns %s', (expectedStatus, place) => {
  expect(getPinStatus(place, viewer)).toBe(expectedStatus);
});

test('lists neither locked nor retired places without a collection', () => {
  expect(listMapPlaces(catalog, viewer, {})).toEqual([angkorWat, bayon, kohKer]);
});

test('lists premium places for a subscriber', () => {
  expect(listMapPlaces(catalog, { ...viewer, hasPremium: true }, {})).toContain(hagiaSophia);
});

test.each([
  ['saved', [angkorWat, bayon]],
  ['visited', [angkorWat]],
  ['notVisited', [bayon, kohKer]],
])('filters by the status %s', (status, expectedPlaces) => {
  expect(listMapPlaces(catalog, viewer, { status })).toEqual(expectedPlaces);
});

test('findStoryNeighbors skips places that are not shown', () => {
  const neighbors = findStoryNeighbors(findStoryPosition(catalog, angkorWat), [kohKer, angkorWat]);

  expect(neighbors).toEqual({ previous: undefined, next: kohKer });
});
