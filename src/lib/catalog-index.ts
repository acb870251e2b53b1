import type { Catalog, CatalogChapter, CatalogCollection, CatalogPlace } from './types';

export interface CatalogIndex {
  collections: CatalogCollection[];
  /** Places that belong to a chapter, in story order. */
  activePlaces: CatalogPlace[];
  collectionById: ReadonlyMap<string, CatalogCollection>;
  /** Includes retired places, which keep their visits. */
  placeById: ReadonlyMap<string, CatalogPlace>;
}

/** Where a place stands in one collection's story. */
export interface StoryPosition {
  collection: CatalogCollection;
  chapter: CatalogChapter;
  chapterIndex: number;
  placeIndex: number;
  placeIds: string[];
}

/** The hue of a retired place whose collection is no longer published. */
const DEFAULT_HUE = 18;

export function indexCatalog({ collections, places }: Catalog): CatalogIndex {
  return {
    collections,
    activePlaces: places.filter((place) => !place.retired),
    collectionById: new Map(collections.map((collection) => [collection.id, collection])),
    placeById: new Map(places.map((place) => [place.id, place])),
  };
}

/** Lists each place of `collection` once, in story order. */
export function listPlaceIds(collection: CatalogCollection): string[] {
  return [...new Set(collection.chapters.flatMap((chapter) => chapter.placeIds))];
}

export function findPlaces(catalog: CatalogIndex, placeIds: Iterable<string>): CatalogPlace[] {
  return [...placeIds].flatMap((placeId) => catalog.placeById.get(placeId) ?? []);
}

export function getPlaceHue(catalog: CatalogIndex, place: CatalogPlace): number {
  return catalog.collectionById.get(place.collectionId)?.hue ?? DEFAULT_HUE;
}

/**
 * Locates `place` in the collection `preferredCollectionId`, else in the one that defines it, else in any other.
 * Returns null for a retired place.
 */
export function findStoryPosition(
  catalog: CatalogIndex,
  place: CatalogPlace,
  preferredCollectionId = place.collectionId,
): StoryPosition | null {
  const preferred = [preferredCollectionId, place.collectionId].flatMap((id) => catalog.collectionById.get(id) ?? []);
  for (const collection of [...preferred, ...catalog.collections]) {
    const chapterIndex = collection.chapters.findIndex((chapter) => chapter.placeIds.includes(place.id));
    const chapter = collection.chapters[chapterIndex];
    if (!chapter) continue;
    const placeIds = listPlaceIds(collection);
    return { collection, chapter, chapterIndex, placeIds, placeIndex: placeIds.indexOf(place.id) };
  }
  return null;
}
