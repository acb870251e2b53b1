import { act } from '@testing-library/react-native';

import type { User } from '@/lib/types';
import type { PurchaseResult } from '@/services/billing';
import { useDeferredPurchases } from '@/store/use-deferred-purchases';

import { buildSubscriber } from './builders';
import type { ApiHandlers } from './mock-api';

export const PURCHASED_RESULT = { status: 'purchased', receipt: 'paid-receipt' } as const;

/** A store with two plans, where a purchase succeeds and nothing can be restored. */
export function createMockBilling() {
  const listeners = new Set<(result: PurchaseResult) => void>();
  return {
    getPlans: jest.fn().mockResolvedValue([
      { id: 'monthly', period: 'month', price: '€5.00', amount: 5 },
      { id: 'yearly', period: 'year', price: '€45.00', amount: 45 },
    ]),
    purchase: jest.fn().mockResolvedValue(PURCHASED_RESULT),
    restore: jest.fn().mockResolvedValue([]),
    onUpdate(listener: (result: PurchaseResult) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Reports `result` as the store would, and lets the app react. */
    emitUpdate: (result: PurchaseResult) =>
      act(async () => {
        listeners.forEach((listener) => listener(result));
        await jest.advanceTimersByTimeAsync(0);
      }),
  };
}

/** A server that gives `user` a yearly plan once it has received any receipt. */
export function createEntitlementApi(user: User) {
  let { entitlement } = user;
  return {
    'GET /me': jest.fn(() => ({ ...user, entitlement })),
    'POST /entitlement/verify': jest.fn((): unknown => (entitlement = buildSubscriber().entitlement)),
  } satisfies ApiHandlers;
}

beforeEach(() => void useDeferredPurchases.setState({ pendingPurchase: null, unclaimedReceipts: [] }));
