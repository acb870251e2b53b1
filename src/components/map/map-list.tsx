import { View } from '@tamagui/core';

import { PlaceRow } from '@/components/place/place-row';
import { ScreenList } from '@/components/ui/screen-list';
import { listPlaceIds } from '@/lib/catalog-index';
import type { MapFilter } from '@/lib/map-places';
import type { CatalogPlace } from '@/lib/types';

/** The map's places as rows, which need no tiles. */
export function MapList({ places, filter: { collection, status } }: { places: CatalogPlace[]; filter: MapFilter }) {
  const storyPlaceIds = collection && listPlaceIds(collection);
  return (
    <ScreenList
      data={places}
      scrollResetKey={`${collection?.id}:${status}`}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View px="$cardMargin" pb="$rowGap">
          <PlaceRow
            place={item}
            collectionId={collection?.id}
            position={storyPlaceIds && storyPlaceIds.indexOf(item.id) + 1}
          />
        </View>
      )}
    />
  );
}
