import { buildCollection, buildPlace } from '../../test-support/builders';
import vectors from '../../test-vectors/progress.json';
import { indexCatalog } from './catalog-index';
import { computeProgress } from './progress';

const catalog = indexCatalog({
  collections: vectors.collections.map(({ id, tier, chapters }) =>
    buildCollection(
      id,
      chapters.map(({ placeIds }) => placeIds),
      { tier },
    ),
  ),
  places: vectors.places.map((place) => buildPlace(place.id, { ...place, locked: place.tier === 'premium' })),
});

test.each(vectors.cases)('$name', ({ visitedPlaceIds, expected }) => {
  const { collections, ...totals } = computeProgress(catalog, new Set(visitedPlaceIds));

  expect({ ...totals, collections: collections.map((entry) => ({ id: entry.collection.id, ...entry })) }).toMatchObject(
    expected,
  );
});
