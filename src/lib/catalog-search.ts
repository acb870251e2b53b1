import { findPlaces, listPlaceIds, type CatalogIndex } from './catalog-index';
import { createSearchEntry, type SearchEntry } from './search';
import type { CatalogCollection, CatalogPlace, LocalizedText } from './types';

export interface CatalogSearchIndex {
  collections: SearchEntry<CatalogCollection>[];
  places: SearchEntry<CatalogPlace>[];
}

/** A town or country finds a collection when at least this many of its places are there. */
const MIN_LOCATION_PLACE_COUNT = 3;

function listFrequentTerms<Term>(terms: Term[]): Term[] {
  const countByTerm = new Map<Term, number>();
  for (const term of terms) countByTerm.set(term, (countByTerm.get(term) ?? 0) + 1);
  return [...countByTerm].filter(([, count]) => count >= MIN_LOCATION_PLACE_COUNT).map(([term]) => term);
}

function listTranslations(text: LocalizedText | null) {
  return [text?.en, text?.uk];
}

/** Indexes titles, regions, localities and countries in both languages. Ids add spellings that the titles lack. */
export function buildCatalogSearchIndex(
  catalog: CatalogIndex,
  getCountryNames: (countryCode: string) => string[],
): CatalogSearchIndex {
  const countryCodes = new Set(catalog.activePlaces.map((place) => place.country));
  const namesByCountry = new Map([...countryCodes].map((code) => [code, getCountryNames(code).join(' ')]));
  const listLocationTerms = (place: CatalogPlace) => [
    ...listTranslations(place.locality),
    namesByCountry.get(place.country),
  ];
  return {
    collections: catalog.collections.map((collection) =>
      createSearchEntry(collection, listTranslations(collection.title), [
        collection.id,
        ...listTranslations(collection.region),
        ...listFrequentTerms(findPlaces(catalog, listPlaceIds(collection)).flatMap(listLocationTerms)),
      ]),
    ),
    places: catalog.activePlaces.map((place) =>
      createSearchEntry(place, listTranslations(place.title), [place.id, ...listLocationTerms(place)]),
    ),
  };
}
