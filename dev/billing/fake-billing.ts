import type { Billing, PurchaseResult } from '@/services/billing';

import { createPaidTerms, issueReceipt, MONTHLY_PLAN, useFakeStore, YEARLY_PLAN } from './fake-store';

const PLANS = [MONTHLY_PLAN, YEARLY_PLAN];
/** Long enough to see the loading states. */
const LATENCY_MS = 400;

const listeners = new Set<(result: PurchaseResult) => void>();

export function emitUpdate(result: PurchaseResult): void {
  listeners.forEach((listener) => listener(result));
}

async function fetchStoreState() {
  await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
  return useFakeStore.getState();
}

/** A `Billing` that behaves as the dev panel sets it. */
export const fakeBilling: Billing = {
  async getPlans() {
    const { arePlansAvailable } = await fetchStoreState();
    if (!arePlansAvailable) throw new Error('The fake store has arePlansAvailable set to false');
    return PLANS;
  },

  async purchase(planId) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`The fake store has no plan with id ${planId}`);

    const { nextPurchaseStatus: status } = await fetchStoreState();
    if (status === 'purchased') return { status, receipt: await issueReceipt(createPaidTerms(plan)) };
    if (status === 'pending') useFakeStore.setState({ pendingPlan: plan });
    return { status };
  },

  async restore() {
    const { subscription } = await fetchStoreState();
    return subscription ? [subscription.receipt] : [];
  },

  onUpdate(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
