import { findStoryPosition, type CatalogIndex } from './catalog-index';
import type { CatalogCollection, CatalogPlace } from './types';

export interface SavedGroup {
  /** Null for retired places. */
  collection: CatalogCollection | null;
  places: CatalogPlace[];
}

function findCollection(catalog: CatalogIndex, place: CatalogPlace): CatalogCollection | null {
  if (place.retired) return null;
  return catalog.collectionById.get(place.collectionId) ?? findStoryPosition(catalog, place)?.collection ?? null;
}

/** Lists each saved place once, under the collection that defines it, in catalog and story order. */
export function groupSavedPlaces(catalog: CatalogIndex, savedPlaceIds: ReadonlySet<string>): SavedGroup[] {
  const groups = new Map([...catalog.collections, null].map((collection) => [collection, [] as CatalogPlace[]]));
  catalog.placeById.forEach((place) => {
    if (savedPlaceIds.has(place.id)) groups.get(findCollection(catalog, place))?.push(place);
  });
  return [...groups].flatMap(([collection, places]) => (places.length > 0 ? { collection, places } : []));
}
