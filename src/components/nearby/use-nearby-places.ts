import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { findPlacesAround, type SearchCenter } from '@/lib/nearby-search';
import { refreshContent } from '@/services/content/content-queries';
import { createNearbyQuery } from '@/services/content/nearby-query';

const CLOSEST_PLACE_COUNT = 10;

/**
 * Lists the places within `radiusKm` of `center`, or the closest ones when there are none. The cached catalog answers
 * at once; for a picked point, the server's answer replaces that when it arrives.
 */
export function useNearbyPlaces(center: SearchCenter, radiusKm: number) {
  const { activePlaces, placeById } = useCatalog();
  const { data: serverEntries } = useQuery(createNearbyQuery(center.kind === 'point' ? center : null, radiusKm));

  // A place that only the server knows opens once the catalog has caught up.
  const isCatalogStale = serverEntries?.some(({ place }) => !placeById.has(place.id));
  useEffect(() => {
    if (isCatalogStale) void refreshContent();
  }, [isCatalogStale]);

  const localEntries = findPlacesAround(activePlaces, center);
  const entriesInRange = serverEntries ?? localEntries.filter(({ distanceKm }) => distanceKm <= radiusKm);
  const isInRange = entriesInRange.length > 0;
  return { isInRange, entries: isInRange ? entriesInRange : localEntries.slice(0, CLOSEST_PLACE_COUNT) };
}
