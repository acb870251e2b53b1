import type { Entitlement } from './types';

export type SubscriptionState = 'free' | 'renewing' | 'ending' | 'grace' | 'granted' | 'expired';

/** `hasPremium` comes from the clock, so a cached entitlement that is past `expiresAt` reads as expired. */
export function getSubscriptionState(entitlement: Entitlement, hasPremium: boolean): SubscriptionState {
  if (entitlement.status === 'none') return 'free';
  if (!hasPremium) return 'expired';
  if (entitlement.status === 'grace') return 'grace';
  if (entitlement.productId === null) return 'granted';
  return entitlement.willRenew ? 'renewing' : 'ending';
}
