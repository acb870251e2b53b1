import { create } from 'zustand';

export type PurchaseOutcome =
  'failed' | 'declined' | 'storeUnreachable' | 'receiptRefused' | 'subscriptionInUse' | 'nothingToRestore' | 'restored';

export type StoreRequest = 'purchase' | 'restore';

interface PurchaseStatus {
  activeRequest: StoreRequest | null;
  /** The latest result that the user should read. It stays until they leave a screen that shows it. */
  outcome: PurchaseOutcome | null;
  hasUndeliveredReceipts: boolean;
}

/** The open account's purchase in progress. It is outside the Paywall, which may close before the store answers. */
export const usePurchaseStatus = create<PurchaseStatus>(() => ({
  activeRequest: null,
  outcome: null,
  hasUndeliveredReceipts: false,
}));

export function setPurchaseOutcome(outcome: PurchaseOutcome | null): void {
  usePurchaseStatus.setState({ outcome });
}
