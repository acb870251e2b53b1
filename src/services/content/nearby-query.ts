import { queryOptions, skipToken } from '@tanstack/react-query';

import type { PlaceDistance } from '@/lib/distance';
import type { CatalogPlace, Coordinates } from '@/lib/types';

import { api } from '../api/api';
import { ApiError } from '../api/api-error';

async function fetchNearbyPlaces({ lat, lng }: Coordinates, radius: number): Promise<PlaceDistance<CatalogPlace>[]> {
  const { data, response } = await api.GET('/nearby', { params: { query: { lat, lng, radius } } });
  if (!data) throw new ApiError(`The reply for /nearby has status ${response.status} and no body`);
  return data.places.map(({ distanceKm, ...place }) => ({ place, distanceKm }));
}

/** `pickedPoint` is sent to the server, so it must never be derived from the device's position. Null sends nothing. */
export function createNearbyQuery(pickedPoint: Coordinates | null, radiusKm: number) {
  return queryOptions({
    queryKey: ['nearby', pickedPoint, radiusKm],
    queryFn: pickedPoint ? () => fetchNearbyPlaces(pickedPoint, radiusKm) : skipToken,
  });
}
