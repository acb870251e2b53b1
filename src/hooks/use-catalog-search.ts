import { formatters } from '@/i18n/formatters';
import type { CatalogIndex } from '@/lib/catalog-index';
import { buildCatalogSearchIndex, type CatalogSearchIndex } from '@/lib/catalog-search';
import { searchEntries } from '@/lib/search';
import type { CatalogCollection, CatalogPlace } from '@/lib/types';

import { useCatalog } from './use-catalog';

/** Built at the first search, not at start, and then kept as long as its catalog. */
const searchIndexes = new WeakMap<CatalogIndex, CatalogSearchIndex>();

function getCountryNames(countryCode: string): string[] {
  return [formatters.en.formatCountry(countryCode), formatters.uk.formatCountry(countryCode)];
}

function getSearchIndex(catalog: CatalogIndex): CatalogSearchIndex {
  const index = searchIndexes.get(catalog) ?? buildCatalogSearchIndex(catalog, getCountryNames);
  searchIndexes.set(catalog, index);
  return index;
}

export function useCatalogSearch(query: string): { collections: CatalogCollection[]; places: CatalogPlace[] } {
  const index = getSearchIndex(useCatalog());
  return { collections: searchEntries(index.collections, query), places: searchEntries(index.places, query) };
}
