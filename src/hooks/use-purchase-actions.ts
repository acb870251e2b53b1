import { purchasePlan, restorePurchases } from '@/services/purchases/purchase-actions';
import { usePurchaseStatus } from '@/store/use-purchase-status';
import { useSession } from '@/store/use-session';

import { useOpenSignIn } from './use-open-sign-in';
import { useServices } from './use-services';

/** Subscribe and Restore. Each sends a guest to Sign-in first. */
export function usePurchaseActions() {
  const { billing } = useServices();
  const openSignIn = useOpenSignIn();
  const userId = useSession((state) => state.user?.id);
  const activeRequest = usePurchaseStatus((state) => state.activeRequest);

  function startPurchase(planId: string) {
    if (userId) void purchasePlan(billing, userId, planId);
    else openSignIn({ kind: 'subscribe', planId });
  }

  function startRestore() {
    if (userId) void restorePurchases(billing, userId);
    else openSignIn({ kind: 'restore' });
  }

  return { activeRequest, startPurchase, startRestore };
}
