import { useLocalSearchParams } from 'expo-router';

import { PlaceScreen } from '@/components/place/place-screen';
import { NotFoundScreen } from '@/components/status/not-found-screen';
import { useCatalog } from '@/hooks/use-catalog';

export default function PlaceRoute() {
  const { id, collectionId } = useLocalSearchParams<{ id: string; collectionId?: string }>();
  const place = useCatalog().placeById.get(id);
  return place ? <PlaceScreen key={id} place={place} collectionId={collectionId} /> : <NotFoundScreen />;
}
