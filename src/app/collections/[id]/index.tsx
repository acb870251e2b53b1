import { useLocalSearchParams } from 'expo-router';

import { CollectionScreen } from '@/components/collection/collection-screen';
import { NotFoundScreen } from '@/components/status/not-found-screen';
import { useCatalog } from '@/hooks/use-catalog';

export default function CollectionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const collection = useCatalog().collectionById.get(id);
  return collection ? <CollectionScreen key={id} collection={collection} /> : <NotFoundScreen />;
}
