import { useAccount } from '@/store/use-account';
import { useDeferredPurchases } from '@/store/use-deferred-purchases';
import { setPurchaseOutcome, usePurchaseStatus } from '@/store/use-purchase-status';
import { updateUser, useSession } from '@/store/use-session';

import { createAppApiClient } from '../api/api';
import { getRefusal } from '../api/api-error';
import { readBody } from '../api/create-api-client';
import { subscribeToActivity } from '../app-activity';
import { RetryingTask } from '../retrying-task';
import { dequeueReceipt, enqueueReceipts, listQueuedReceipts } from './receipt-queue';

/** Sends one account's queued receipts until the server has accepted or refused each. */
class ReceiptDelivery {
  private readonly controller = new AbortController();
  private readonly signal = this.controller.signal;
  // With the next user's token, a receipt would attach its subscription to the wrong account for good.
  private readonly api = createAppApiClient(() => (this.signal.aborted ? null : useSession.getState().sessionToken));
  private readonly task = new RetryingTask(() => this.sendQueuedReceipts(), this.signal);

  constructor(readonly userId: string) {}

  start(): void {
    this.updateStatus();
    const unsubscribe = subscribeToActivity((isActive) => {
      if (isActive) void this.requestRun();
    });
    this.signal.addEventListener('abort', unsubscribe);
  }

  stop(): void {
    this.controller.abort();
  }

  requestRun(): Promise<void> {
    this.updateStatus();
    return this.task.requestRun();
  }

  private updateStatus(): void {
    if (this.signal.aborted) return;
    usePurchaseStatus.setState({ hasUndeliveredReceipts: listQueuedReceipts(this.userId).length > 0 });
  }

  private async sendQueuedReceipts(): Promise<void> {
    for (const receipt of listQueuedReceipts(this.userId)) {
      const isAccepted = await this.verifyReceipt(receipt);
      // Verifying is idempotent, so the receipt stays queued until the new entitlement has been read too.
      if (isAccepted) updateUser(await readBody(this.api.GET('/me')));
      dequeueReceipt(this.userId, receipt);
    }
    this.updateStatus();
  }

  /** Resolves to false for a final refusal, and throws when a later attempt may succeed. */
  private async verifyReceipt(receipt: string): Promise<boolean> {
    try {
      await this.api.POST('/entitlement/verify', { body: { receipt } });
      return true;
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal || this.signal.aborted) throw error;
      setPurchaseOutcome(refusal.code === 'subscription_in_use' ? 'subscriptionInUse' : 'receiptRefused');
      return false;
    }
  }
}

let activeDelivery: ReceiptDelivery | null = null;

function switchDelivery(userId: string | undefined): void {
  activeDelivery?.stop();
  activeDelivery = null;
  usePurchaseStatus.setState(usePurchaseStatus.getInitialState());
  if (!userId) return;

  enqueueReceipts(userId, useDeferredPurchases.getState().unclaimedReceipts);
  useDeferredPurchases.setState({ unclaimedReceipts: [] });
  activeDelivery = new ReceiptDelivery(userId);
  activeDelivery.start();
}

/** Stores `receipts` at once, and sends them if `userId` is signed in. Resolves when the attempt ends, even in failure. */
export async function submitReceipts(userId: string, receipts: string[]): Promise<void> {
  enqueueReceipts(userId, receipts);
  if (activeDelivery?.userId === userId) await activeDelivery.requestRun();
}

/** Delivers the receipts of whichever account is open. Returns the function that stops it. */
export function trackReceiptDelivery(): () => void {
  switchDelivery(useAccount.getState().account?.userId);
  const unsubscribe = useAccount.subscribe(({ account }) => switchDelivery(account?.userId));
  return () => {
    unsubscribe();
    switchDelivery(undefined);
  };
}
