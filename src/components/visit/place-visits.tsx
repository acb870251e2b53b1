import type { CatalogPlace } from '@/lib/types';
export function PlaceVisits(_: { place: CatalogPlace }) {
  return null;
}
