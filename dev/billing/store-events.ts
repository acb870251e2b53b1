import dayjs from 'dayjs';

import type { Plan } from '@/services/billing';

import { emitUpdate } from './fake-billing';
import { createPaidTerms, issueReceipt, useFakeStore, type SubscriptionTerms } from './fake-store';

const GRACE_PERIOD_DAYS = 16;

async function emitReceipt(terms: SubscriptionTerms): Promise<void> {
  emitUpdate({ status: 'purchased', receipt: await issueReceipt(terms) });
}

export function approvePurchase(plan: Plan): Promise<void> {
  return emitReceipt(createPaidTerms(plan));
}

export function declinePurchase(): void {
  useFakeStore.setState({ pendingPlan: null });
  emitUpdate({ status: 'failed' });
}

export function renewSubscription(terms: SubscriptionTerms): Promise<void> {
  const startTime = terms.status === 'active' ? Math.max(Date.now(), Date.parse(terms.expiresAt)) : Date.now();
  return emitReceipt({ ...terms, ...createPaidTerms(terms.plan, startTime) });
}

export function cancelRenewal(terms: SubscriptionTerms): Promise<void> {
  return emitReceipt({ ...terms, willRenew: false });
}

export function startGracePeriod(terms: SubscriptionTerms): Promise<void> {
  const expiresAt = dayjs().add(GRACE_PERIOD_DAYS, 'day').toISOString();
  return emitReceipt({ ...terms, status: 'grace', expiresAt, willRenew: true });
}

export function endSubscription(terms: SubscriptionTerms, status: 'expired' | 'refunded'): Promise<void> {
  return emitReceipt({ ...terms, status, expiresAt: dayjs().toISOString(), willRenew: false });
}
