import { router } from 'expo-router';

/** `collectionId` chooses the story to read a place in, when it belongs to several. */
export function getPlaceHref(placeId: string, collectionId?: string): string {
  return collectionId ? `/places/${placeId}?collectionId=${collectionId}` : `/places/${placeId}`;
}

export function openPlace(placeId: string, collectionId?: string): void {
  router.push(getPlaceHref(placeId, collectionId));
}
