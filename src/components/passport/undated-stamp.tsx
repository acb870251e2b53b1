import { Stamp } from '@/components/artwork/stamp';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { getPlaceHue } from '@/lib/catalog-index';
import type { CatalogPlace } from '@/lib/types';

/** The stamp that a visit to `place` would earn, with `caption` instead of a date. Decorative. */
export function UndatedStamp({ place, caption, size }: { place: CatalogPlace; caption: string; size: number }) {
  const title = useFormatters().formatText(place.title);
  const hue = getPlaceHue(useCatalog(), place);
  return (
    <Stamp place={place} collectionId={place.collectionId} hue={hue} title={title} dateLabel={caption} size={size} />
  );
}
