import { create, type StoreApi } from 'zustand';

import type { TravelActions } from '@/services/sync/travel-actions';
import type { TravelState } from '@/services/sync/travel-store';

/** The signed-in user's data on this device. */
export interface Account {
  userId: string;
  travel: StoreApi<TravelState>;
  actions: TravelActions;
  /** Exchanges changes with the server now. Resolves when the attempt ends, even in failure. */
  requestSync: () => Promise<void>;
}

export const useAccount = create<{ account: Account | null }>(() => ({ account: null }));
