import { createStore, useStore } from 'zustand';

import type { TravelState } from '@/services/sync/travel-store';
import { useAccount } from '@/store/use-account';

const guestTravel = createStore<TravelState>(() => ({
  hasPulled: false,
  operations: [],
  rejections: [],
  savedPlaceIds: new Set(),
  visitById: new Map(),
  visitsByPlaceId: new Map(),
}));

/** Selects from the signed-in user's visits, saves and queue. A guest's are all empty. */
export function useTravel<Selection>(select: (travel: TravelState) => Selection): Selection {
  const travel = useAccount((state) => state.account?.travel ?? guestTravel);
  return useStore(travel, select);
}

export function useIsSignedIn(): boolean {
  return useAccount((state) => state.account !== null);
}
