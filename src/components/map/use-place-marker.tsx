import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { getPinStatus } from '@/lib/map-places';
import type { CatalogPlace } from '@/lib/types';
import type { MapMarker } from '@/services/map-view';

import { PlacePin } from './map-pin';
import { useMapViewer } from './use-map-viewer';

export const MARKER_Z_INDEX = { device: 0, place: 1, cluster: 2, selected: 3 };

/** Returns a function that builds the marker of a place as the current user sees it. */
export function usePlaceMarker(): (place: CatalogPlace, options: { isSelected: boolean }) => MapMarker {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const viewer = useMapViewer();

  return (place, { isSelected }) => {
    const status = getPinStatus(place, viewer);
    return {
      key: `place:${place.id}:${status}:${isSelected}`,
      lat: place.lat,
      lng: place.lng,
      label: `${formatText(place.title)}, ${t(`map.${status}`)}`,
      content: <PlacePin status={status} isSelected={isSelected} />,
      zIndex: isSelected ? MARKER_Z_INDEX.selected : MARKER_Z_INDEX.place,
    };
  };
}
