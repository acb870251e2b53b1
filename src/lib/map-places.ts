import { findPlaces, listPlaceIds, type CatalogIndex, type StoryPosition } from './catalog-index';
import type { VisitedPlaceIds } from './progress';
import type { CatalogCollection, CatalogPlace } from './types';

export type PinStatus = 'visited' | 'saved' | 'notVisited' | 'locked';
export type StatusFilter = Exclude<PinStatus, 'locked'>;

export interface MapFilter {
  collection?: CatalogCollection;
  status?: StatusFilter;
}

/** What decides which places a user sees, and with which pin. */
export interface MapViewer {
  hasPremium: boolean;
  savedPlaceIds: ReadonlySet<string>;
  visitedPlaceIds: VisitedPlaceIds;
}

export function getPinStatus({ id, tier }: CatalogPlace, viewer: MapViewer): PinStatus {
  if (viewer.visitedPlaceIds.has(id)) return 'visited';
  if (viewer.savedPlaceIds.has(id)) return 'saved';
  return tier === 'premium' && !viewer.hasPremium ? 'locked' : 'notVisited';
}

/** Lists the places of `collection`, or without one those of every unlocked collection, that match `status`. */
export function listMapPlaces(
  catalog: CatalogIndex,
  viewer: MapViewer,
  { collection, status }: MapFilter,
): CatalogPlace[] {
  const places = collection
    ? findPlaces(catalog, listPlaceIds(collection))
    : catalog.activePlaces.filter(({ tier }) => tier === 'free' || viewer.hasPremium);
  if (!status) return places;
  if (status === 'saved') return places.filter(({ id }) => viewer.savedPlaceIds.has(id));
  return places.filter(({ id }) => viewer.visitedPlaceIds.has(id) === (status === 'visited'));
}

/** Finds the places before and after `story`'s own, skipping those that are not among `shownPlaces`. */
export function findStoryNeighbors({ placeIds, placeIndex }: StoryPosition, shownPlaces: readonly CatalogPlace[]) {
  const storyIds = new Set(placeIds);
  const shownById = new Map(shownPlaces.filter(({ id }) => storyIds.has(id)).map((place) => [place.id, place]));
  const listShown = (ids: string[]) => ids.flatMap((id) => shownById.get(id) ?? []);
  return {
    previous: listShown(placeIds.slice(0, placeIndex)).at(-1),
    next: listShown(placeIds.slice(placeIndex + 1)).at(0),
  };
}
