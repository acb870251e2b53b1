import type { CatalogPlace } from '@/lib/types';
export function MiniMap(_: { place: CatalogPlace; collectionId?: string }) {
  return null;
}
