import { clearPendingPurchase, useDeferredPurchases } from '@/store/use-deferred-purchases';
import { setPurchaseOutcome } from '@/store/use-purchase-status';
import { useSession } from '@/store/use-session';

import type { Billing, PurchaseResult } from '../billing';
import { submitReceipts } from './receipt-delivery';

/** A store may drop an unanswered approval request without reporting it. */
export const APPROVAL_TIMEOUT_MS = 3 * 24 * 60 * 60_000;

function handleStoreUpdate(result: PurchaseResult): void {
  if (result.status === 'pending') return;
  const { pendingPurchase, unclaimedReceipts } = useDeferredPurchases.getState();
  const currentUserId = useSession.getState().user?.id;

  if (result.status === 'purchased') {
    setPurchaseOutcome(null);
    // An approval belongs to the account that asked for it, even if another one is signed in by now.
    const ownerId = pendingPurchase?.userId ?? currentUserId;
    if (ownerId) void submitReceipts(ownerId, [result.receipt]);
    else useDeferredPurchases.setState({ unclaimedReceipts: [...unclaimedReceipts, result.receipt] });
  } else if (pendingPurchase && pendingPurchase.userId === currentUserId) {
    setPurchaseOutcome('declined');
  }
  clearPendingPurchase();
}

/** Handles approvals, renewals and refunds from `billing`. Returns the function that stops it. */
export function trackStoreUpdates(billing: Billing): () => void {
  const { pendingPurchase } = useDeferredPurchases.getState();
  if (pendingPurchase && Date.now() - pendingPurchase.requestedAt > APPROVAL_TIMEOUT_MS) clearPendingPurchase();

  const unsubscribers = [
    billing.onUpdate(handleStoreUpdate),
    useSession.subscribe(({ endReason }, previous) => {
      const requesterId = useDeferredPurchases.getState().pendingPurchase?.userId;
      if (endReason === 'accountDeleted' && requesterId === previous.user?.id) clearPendingPurchase();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
