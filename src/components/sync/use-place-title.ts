import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';

/** A queued or rejected write can name a place that the catalog no longer has. */
export function usePlaceTitle(placeId: string): string {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const place = useCatalog().placeById.get(placeId);
  return place ? formatText(place.title) : t('sync.unknownPlace');
}
