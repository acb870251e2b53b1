import { View } from '@tamagui/core';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { CatalogPlace } from '@/lib/types';

import { ThemedMap } from './themed-map';
import { usePlaceMarker } from './use-place-marker';

/** Far enough out to tell which part of its country a place is in. */
const MINI_MAP_ZOOM = 6;

/** A static map of `place` that opens the map of its collection. A retired place has no `collectionId`. */
export function MiniMap({ place, collectionId }: { place: CatalogPlace; collectionId?: string }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const buildPlaceMarker = usePlaceMarker();
  const { id, lat, lng } = place;

  const map = (
    <Card height={176} pointerEvents="none" aria-hidden>
      <ThemedMap
        key={`${lat},${lng}`}
        isStatic
        initialCamera={{ lat, lng, zoom: MINI_MAP_ZOOM }}
        markers={[buildPlaceMarker(place, { isSelected: true })]}
      />
    </Card>
  );
  if (collectionId === undefined) return map;

  return (
    <Touchable
      role="link"
      aria-label={t('map.openFullMap', { title: formatText(place.title) })}
      onPress={() => router.push(`/collections/${collectionId}/map?placeId=${id}`)}
    >
      {map}
      <View position="absolute" t={10} r={10}>
        <Label icon={MapIcon} text={t('common.map')} background="surface" />
      </View>
    </Touchable>
  );
}
