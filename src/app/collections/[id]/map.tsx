import { Stack, useLocalSearchParams } from 'expo-router';

import { MapExplorer } from '@/components/map/map-explorer';
import { NotFoundScreen } from '@/components/status/not-found-screen';
import { useCatalog } from '@/hooks/use-catalog';

export default function CollectionMapRoute() {
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>();
  if (!useCatalog().collectionById.has(id)) return <NotFoundScreen />;
  return (
    <>
      {/* From iOS 26 a swipe anywhere goes back by default, which competes with panning the map. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <MapExplorer key={`${id}:${placeId}`} target={{ collectionId: id, placeId }} hasBackButton />
    </>
  );
}
