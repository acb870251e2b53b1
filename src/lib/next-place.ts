import { listPlaceIds, type CatalogIndex } from './catalog-index';
import { computeCollectionProgress, type CollectionProgress, type VisitedPlaceIds } from './progress';
import type { CatalogCollection, LocalVisit } from './types';

export function findFirstUnvisitedId(collection: CatalogCollection, visited: VisitedPlaceIds): string | undefined {
  return listPlaceIds(collection).find((placeId) => !visited.has(placeId));
}

/** Finds the unfinished collection with the most recent visit. A place counts for the collection that defines it. */
export function findCollectionInProgress(
  catalog: CatalogIndex,
  visitsByPlaceId: ReadonlyMap<string, LocalVisit[]>,
): CollectionProgress | undefined {
  const recencyByCollectionId = new Map<string, string>();
  visitsByPlaceId.forEach((visits, placeId) => {
    const place = catalog.placeById.get(placeId);
    const lastVisit = visits.at(-1);
    if (!place || place.retired || !lastVisit) return;
    const recency = lastVisit.visitDate + lastVisit.createdAt;
    if (recency > (recencyByCollectionId.get(place.collectionId) ?? ''))
      recencyByCollectionId.set(place.collectionId, recency);
  });

  const mostRecentFirst = [...recencyByCollectionId].sort(([, first], [, second]) => (first < second ? 1 : -1));
  for (const [collectionId] of mostRecentFirst) {
    const collection = catalog.collectionById.get(collectionId);
    const progress = collection && computeCollectionProgress(collection, visitsByPlaceId);
    if (progress && !progress.isComplete) return progress;
  }
  return undefined;
}
