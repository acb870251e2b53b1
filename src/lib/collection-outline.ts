import { findPlaces, listPlaceIds, type CatalogIndex } from './catalog-index';
import type { ChapterProgress, CollectionProgress } from './progress';
import type { CatalogPlace } from './types';

export type OutlineItem =
  | { type: 'chapter'; key: string; progress: ChapterProgress; chapterIndex: number; isExpanded: boolean }
  | { type: 'summary'; key: string; chapterId: string }
  | { type: 'place'; key: string; place: CatalogPlace; position: number };

/** Flattens a collection into the rows of its screen. A collapsed chapter keeps only its header. */
export function buildCollectionOutline(
  catalog: CatalogIndex,
  { collection, chapters }: CollectionProgress,
  collapsedChapterIds: readonly string[],
): OutlineItem[] {
  const storyPlaceIds = listPlaceIds(collection);
  return chapters.flatMap((progress, chapterIndex): OutlineItem[] => {
    const { id: chapterId, placeIds } = progress.chapter;
    const isExpanded = !collapsedChapterIds.includes(chapterId);
    const header: OutlineItem = { type: 'chapter', key: chapterId, progress, chapterIndex, isExpanded };
    if (!isExpanded) return [header];

    const places = findPlaces(catalog, placeIds).map((place): OutlineItem => ({
      type: 'place',
      key: `${chapterId}:place:${place.id}`,
      place,
      position: storyPlaceIds.indexOf(place.id) + 1,
    }));
    return [header, { type: 'summary', key: `${chapterId}:summary`, chapterId }, ...places];
  });
}
