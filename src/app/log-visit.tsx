import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/status/not-found-screen';
import { LogVisitScreen } from '@/components/visit/log-visit-screen';
import { useCatalog } from '@/hooks/use-catalog';

export default function LogVisitRoute() {
  const target = useLocalSearchParams<{ placeId: string; visitId?: string; rejectionId?: string }>();
  const place = useCatalog().placeById.get(target.placeId);
  return place ? <LogVisitScreen place={place} target={target} /> : <NotFoundScreen />;
}
