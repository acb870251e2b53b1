import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './storage';

interface DeferredPurchases {
  /** The purchase that awaits approval. `requestedAt` is in milliseconds. */
  pendingPurchase: { userId: string; requestedAt: number } | null;
  /** Receipts that arrived while nobody was signed in. The next account to open takes them. */
  unclaimedReceipts: string[];
}

/** Stored per device, because the store reports results whoever is signed in. */
export const useDeferredPurchases = create<DeferredPurchases>()(
  persist(
    (): DeferredPurchases => ({ pendingPurchase: null, unclaimedReceipts: [] }),
    createPersistOptions('deferred-purchases'),
  ),
);

export function clearPendingPurchase(): void {
  useDeferredPurchases.setState({ pendingPurchase: null });
}
