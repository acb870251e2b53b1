import { computeProgress, type Progress } from '@/lib/progress';

import { useCatalog } from './use-catalog';
import { useTravel } from './use-travel';

/** The user's progress through the whole catalog, queued visits included. */
export function useProgress(): Progress {
  const catalog = useCatalog();
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  return computeProgress(catalog, visitsByPlaceId);
}
