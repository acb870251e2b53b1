import { clearPendingPurchase, useDeferredPurchases } from '@/store/use-deferred-purchases';
import { usePremium } from '@/store/use-premium';
import { setPurchaseOutcome, usePurchaseStatus, type StoreRequest } from '@/store/use-purchase-status';

import type { Billing } from '../billing';
import { submitReceipts } from './receipt-delivery';

/** Runs one request at a time, so that a double tap cannot pay twice. */
async function runStoreRequest(request: StoreRequest, work: () => Promise<void>): Promise<void> {
  if (usePurchaseStatus.getState().activeRequest) return;
  usePurchaseStatus.setState({ activeRequest: request, outcome: null });
  try {
    await work();
  } catch {
    setPurchaseOutcome('storeUnreachable');
  } finally {
    usePurchaseStatus.setState({ activeRequest: null });
  }
}

/** Reports its progress and outcome through `usePurchaseStatus`. A cancelled purchase has no outcome. */
export function purchasePlan(billing: Billing, userId: string, planId: string): Promise<void> {
  return runStoreRequest('purchase', async () => {
    // An undelivered receipt may be an earlier payment that the entitlement does not show yet.
    if (usePurchaseStatus.getState().hasUndeliveredReceipts) return;
    const result = await billing.purchase(planId);
    if (result.status === 'purchased') {
      clearPendingPurchase();
      await submitReceipts(userId, [result.receipt]);
    } else if (result.status === 'pending') {
      useDeferredPurchases.setState({ pendingPurchase: { userId, requestedAt: Date.now() } });
    } else if (result.status === 'failed') {
      setPurchaseOutcome('failed');
    }
  });
}

/** Reports its progress and outcome through `usePurchaseStatus`. */
export function restorePurchases(billing: Billing, userId: string): Promise<void> {
  return runStoreRequest('restore', async () => {
    const receipts = await billing.restore();
    await submitReceipts(userId, receipts);

    const { outcome, hasUndeliveredReceipts } = usePurchaseStatus.getState();
    if (outcome || hasUndeliveredReceipts) return;
    // The server also accepts the receipt of an expired subscription, which restores nothing.
    setPurchaseOutcome(receipts.length > 0 && usePremium.getState().hasPremium ? 'restored' : 'nothingToRestore');
  });
}
