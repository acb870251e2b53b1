import { listPlaceIds } from '../catalog-index';
import type { CollectionProgress, Progress } from '../progress';
import type { CatalogCollection, LocalVisit } from '../types';
import { sortLatestFirst } from './visit-order';

export type CollectionItem =
  | { type: 'startedCollection' | 'unstartedCollection'; key: string; progress: CollectionProgress }
  | { type: 'unstartedHeading'; key: string };

/** Lists the collections with a visit, most visited first. */
export function listStartedCollections({ collections }: Progress): CollectionProgress[] {
  return collections
    .filter(({ visitedCount }) => visitedCount > 0)
    .sort((first, second) => second.visitedCount - first.visitedCount);
}

function buildCollectionItem(progress: CollectionProgress): CollectionItem {
  const type = progress.visitedCount > 0 ? 'startedCollection' : 'unstartedCollection';
  return { type, key: `${type}:${progress.collection.id}`, progress };
}

/** Lists every collection: the started ones, then the others in catalog order under a heading. */
export function buildCollectionItems(progress: Progress): CollectionItem[] {
  const started = listStartedCollections(progress).map(buildCollectionItem);
  const unstarted = progress.collections.filter(({ visitedCount }) => visitedCount === 0).map(buildCollectionItem);
  if (unstarted.length === 0) return started;
  return [...started, { type: 'unstartedHeading', key: 'unstartedHeading' }, ...unstarted];
}

/** Picks `count` places for a collection's card: the latest stamps, then the next unvisited places of its story. */
export function listPreviewPlaceIds(
  collection: CatalogCollection,
  visitsByPlaceId: ReadonlyMap<string, LocalVisit[]>,
  count: number,
): string[] {
  const placeIds = listPlaceIds(collection);
  const firstVisits = sortLatestFirst(placeIds.flatMap((placeId) => visitsByPlaceId.get(placeId)?.[0] ?? []));
  const unvisitedIds = placeIds.filter((placeId) => !visitsByPlaceId.has(placeId));
  return [...firstVisits.map(({ placeId }) => placeId), ...unvisitedIds].slice(0, count);
}
