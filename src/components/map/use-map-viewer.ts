import { useTravel } from '@/hooks/use-travel';
import type { MapViewer } from '@/lib/map-places';
import { usePremium } from '@/store/use-premium';

export function useMapViewer(): MapViewer {
  const hasPremium = usePremium((state) => state.hasPremium);
  const savedPlaceIds = useTravel((travel) => travel.savedPlaceIds);
  const visitedPlaceIds = useTravel((travel) => travel.visitsByPlaceId);
  return { hasPremium, savedPlaceIds, visitedPlaceIds };
}
