import { createContext, use } from 'react';

import { indexCatalog, type CatalogIndex } from '@/lib/catalog-index';

const EMPTY_CATALOG = indexCatalog({ collections: [], places: [] });

/** Null until a catalog has been loaded or read from the cache. */
export const CatalogContext = createContext<CatalogIndex | null>(null);

/** Returns an empty catalog until one has loaded. `CatalogGate` shows the states before that. */
export function useCatalog(): CatalogIndex {
  return use(CatalogContext) ?? EMPTY_CATALOG;
}

export function useHasCatalog(): boolean {
  return use(CatalogContext) !== null;
}
