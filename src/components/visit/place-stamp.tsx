import { useTranslation } from 'react-i18next';

import { Stamp } from '@/components/artwork/stamp';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { getPlaceHue } from '@/lib/catalog-index';
import type { CatalogPlace, LocalVisit } from '@/lib/types';

import { LabelledArtwork } from './labelled-artwork';

interface PlaceStampProps {
  place: CatalogPlace;
  /** The visits to `place`, earliest first. */
  visits: readonly LocalVisit[];
  size: number;
  onPress?: () => void;
}

/** The stamp of a visited place, dated by its first visit. */
export function PlaceStamp({ place, visits, size, onPress }: PlaceStampProps) {
  const { t } = useTranslation();
  const { formatText, formatVisitDate } = useFormatters();
  const hue = getPlaceHue(useCatalog(), place);
  const [firstVisit] = visits;
  if (!firstVisit) return null;

  const title = formatText(place.title);
  const isVerified = visits.some((visit) => visit.verifiedByLocation);
  const label = t(isVerified ? 'visit.verifiedStamp' : 'visit.stamp', { title, date: formatVisitDate(firstVisit) });

  return (
    <LabelledArtwork label={label} onPress={onPress}>
      <Stamp
        place={place}
        collectionId={place.collectionId}
        hue={hue}
        title={title}
        dateLabel={formatVisitDate(firstVisit, 'short')}
        isVerified={isVerified}
        size={size}
      />
    </LabelledArtwork>
  );
}
