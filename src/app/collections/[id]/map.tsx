import { useLocalSearchParams } from 'expo-router';

import { MapExplorer } from '@/components/map/map-explorer';
import { NotFoundScreen } from '@/components/status/not-found-screen';
import { useCatalog } from '@/hooks/use-catalog';

export default function CollectionMapRoute() {
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>();
  if (!useCatalog().collectionById.has(id)) return <NotFoundScreen />;
  return <MapExplorer key={`${id}:${placeId}`} target={{ collectionId: id, placeId }} hasBackButton />;
}
