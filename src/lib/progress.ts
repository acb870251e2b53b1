import type { CatalogIndex } from './catalog-index';
import type { CatalogChapter, CatalogCollection } from './types';

/** Any set or map keyed by the ids of visited places. */
export type VisitedPlaceIds = Pick<ReadonlySet<string>, 'has'>;

export interface ChapterProgress {
  chapter: CatalogChapter;
  visitedCount: number;
  isComplete: boolean;
}

export interface CollectionProgress {
  collection: CatalogCollection;
  chapters: ChapterProgress[];
  placeCount: number;
  visitedCount: number;
  completedChapterCount: number;
  isComplete: boolean;
}

export interface Progress {
  collections: CollectionProgress[];
  placeCount: number;
  countryCount: number;
  completedChapterCount: number;
  completedCollectionCount: number;
}

export function computeCollectionProgress(collection: CatalogCollection, visited: VisitedPlaceIds): CollectionProgress {
  const placeIds = new Set<string>();
  let visitedCount = 0;

  const chapters = collection.chapters.map((chapter) => {
    let chapterVisitedCount = 0;
    for (const placeId of chapter.placeIds) {
      if (visited.has(placeId)) {
        chapterVisitedCount += 1;
        if (!placeIds.has(placeId)) visitedCount += 1;
      }
      placeIds.add(placeId);
    }
    const isComplete = chapterVisitedCount > 0 && chapterVisitedCount === chapter.placeIds.length;
    return { chapter, visitedCount: chapterVisitedCount, isComplete };
  });

  return {
    collection,
    chapters,
    placeCount: placeIds.size,
    visitedCount,
    completedChapterCount: chapters.filter((chapter) => chapter.isComplete).length,
    isComplete: visitedCount > 0 && visitedCount === placeIds.size,
  };
}

/** Totals count a place once however many collections hold it, and leave out retired places. */
export function computeProgress(catalog: CatalogIndex, visited: VisitedPlaceIds): Progress {
  const collections = catalog.collections.map((collection) => computeCollectionProgress(collection, visited));
  const visitedPlaces = catalog.activePlaces.filter((place) => visited.has(place.id));
  return {
    collections,
    placeCount: visitedPlaces.length,
    countryCount: new Set(visitedPlaces.map((place) => place.country)).size,
    completedChapterCount: collections.reduce((sum, progress) => sum + progress.completedChapterCount, 0),
    completedCollectionCount: collections.filter((progress) => progress.isComplete).length,
  };
}
