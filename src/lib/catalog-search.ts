import { findPlaces, listPlaceIds, type CatalogIndex } from './catalog-index';
import { createSearchEntry, type SearchEntry } from './search';
import type { CatalogCollection, CatalogPlace, LocalizedText } from './types';

export interface CatalogSearchIndex {
  collections: SearchEntry<CatalogCollection>[];
  places: SearchEntry<CatalogPlace>[];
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
        ...new Set(findPlaces(catalog, listPlaceIds(collection)).flatMap(listLocationTerms)),
      ]),
    ),
    places: catalog.activePlaces.map((place) =>
      createSearchEntry(place, listTranslations(place.title), [place.id, ...listLocationTerms(place)]),
    ),
  };
}
