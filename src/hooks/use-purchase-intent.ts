import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { purchasePlan, restorePurchases } from '@/services/purchases/purchase-actions';
import { usePremium } from '@/store/use-premium';
import { useSession } from '@/store/use-session';
import { setSignInIntent, useSignInIntent } from '@/store/use-sign-in-intent';

import { useServices } from './use-services';

/** The plan that a guest chose before Sign-in. */
export function getIntendedPlanId(): string | undefined {
  const action = useSignInIntent.getState().intent?.action;
  return action?.kind === 'subscribe' ? action.planId : undefined;
}

/** Completes, once, the Subscribe or Restore that led to Sign-in. An account that has Premium needs neither. */
export function usePurchaseIntent(): void {
  const { billing } = useServices();
  const isFocused = useIsFocused();
  const userId = useSession((state) => state.user?.id);

  useEffect(() => {
    const action = useSignInIntent.getState().intent?.action;
    if (!isFocused || !userId || (action?.kind !== 'subscribe' && action?.kind !== 'restore')) return;
    setSignInIntent(null);

    if (usePremium.getState().hasPremium) return;
    if (action.kind === 'subscribe') void purchasePlan(billing, userId, action.planId);
    else void restorePurchases(billing, userId);
  }, [billing, isFocused, userId]);
}
