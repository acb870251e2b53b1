import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDeferredPurchases } from '@/store/use-deferred-purchases';
import { usePremium } from '@/store/use-premium';
import { setPurchaseOutcome, usePurchaseStatus, type PurchaseOutcome } from '@/store/use-purchase-status';
import { useSession } from '@/store/use-session';

export type PurchaseNoticeKind = PurchaseOutcome | 'undelivered' | 'pending';

/** What to tell the user about their purchase now. Leaving the screen dismisses an outcome. */
export function usePurchaseNotice(): PurchaseNoticeKind | null {
  const isFocused = useIsFocused();
  const { activeRequest, outcome, hasUndeliveredReceipts } = usePurchaseStatus();
  const hasPremium = usePremium((state) => state.hasPremium);
  const userId = useSession((state) => state.user?.id);
  const pendingPurchase = useDeferredPurchases((state) => state.pendingPurchase);

  useEffect(() => {
    if (isFocused) return () => setPurchaseOutcome(null);
  }, [isFocused]);

  if (activeRequest || !isFocused) return null;
  if (hasUndeliveredReceipts) return 'undelivered';
  if (outcome) return outcome;
  return pendingPurchase && pendingPurchase.userId === userId && !hasPremium ? 'pending' : null;
}
