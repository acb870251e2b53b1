import dayjs from 'dayjs';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Plan, PurchaseResult } from '@/services/billing';
import { createPersistOptions } from '@/store/storage';

import { postDevRoute } from '../dev-api';

export const MONTHLY_PLAN: Plan = { id: 'monthly', period: 'month', price: '$4.99', amount: 4.99 };
export const YEARLY_PLAN: Plan = { id: 'yearly', period: 'year', price: '$29.99', amount: 29.99 };

export interface SubscriptionTerms {
  /** Without it, the dev server starts a new subscription. */
  subscriptionId?: string;
  plan: Plan;
  status: 'active' | 'grace' | 'expired' | 'refunded';
  expiresAt: string;
  willRenew: boolean;
}

interface FakeStoreState {
  nextPurchaseStatus: PurchaseResult['status'];
  arePlansAvailable: boolean;
  /** The plan of the purchase that awaits approval. */
  pendingPlan: Plan | null;
  subscription: { terms: SubscriptionTerms; receipt: string } | null;
}

/** The store account of this device. Like a real one, it outlives restarts and sign-outs. */
export const useFakeStore = create<FakeStoreState>()(
  persist(
    (): FakeStoreState => ({
      nextPurchaseStatus: 'purchased',
      arePlansAvailable: true,
      pendingPlan: null,
      subscription: null,
    }),
    createPersistOptions('fake-store'),
  ),
);

/** Has the dev server sign `terms`, makes them the store account's subscription, and returns the receipt. */
export async function issueReceipt(terms: SubscriptionTerms): Promise<string> {
  const { plan, ...fields } = terms;
  const { receipt, subscriptionId } = await postDevRoute<{ receipt: string; subscriptionId: string }>('/dev/receipts', {
    ...fields,
    planId: plan.id,
  });
  useFakeStore.setState({ subscription: { terms: { ...terms, subscriptionId }, receipt }, pendingPlan: null });
  return receipt;
}

/** The terms of one paid period of `plan` that begins at `startTime`, in milliseconds. */
export function createPaidTerms(plan: Plan, startTime = Date.now()): SubscriptionTerms {
  return { plan, status: 'active', expiresAt: dayjs(startTime).add(1, plan.period).toISOString(), willRenew: true };
}
