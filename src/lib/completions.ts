import { computeCollectionProgress, type VisitedPlaceIds } from './progress';
import type { CatalogCollection, LocalizedText } from './types';

/** A chapter or a collection whose places are all visited. */
export interface Completion {
  id: string;
  title: LocalizedText;
  hue: number;
  /** Null for a whole collection. */
  chapterIndex: number | null;
}

/** Lists the complete chapters and collections that hold `placeId`, each collection after its chapters. */
export function listCompletions(
  collections: readonly CatalogCollection[],
  visited: VisitedPlaceIds,
  placeId: string,
): Completion[] {
  return collections.flatMap((collection) => {
    const { id, title, hue } = collection;
    const progress = computeCollectionProgress(collection, visited);
    const chapters = progress.chapters.flatMap<Completion>(({ chapter, isComplete }, chapterIndex) =>
      isComplete && chapter.placeIds.includes(placeId)
        ? { id: `chapter:${chapter.id}`, title: chapter.title, hue, chapterIndex }
        : [],
    );
    if (chapters.length === 0 || !progress.isComplete) return chapters;
    return [...chapters, { id: `collection:${id}`, title, hue, chapterIndex: null }];
  });
}
