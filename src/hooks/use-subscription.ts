import { useTranslation } from 'react-i18next';

import { getSubscriptionState, type SubscriptionState } from '@/lib/subscription-state';
import type { Entitlement } from '@/lib/types';
import { usePremium } from '@/store/use-premium';

import { useFormatters } from './use-formatters';

/** The state of `entitlement` now, and a sentence about it with its date. */
export function useSubscription(entitlement: Entitlement): { state: SubscriptionState; summary: string } {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { hasPremium } = usePremium();
  const state = getSubscriptionState(entitlement, hasPremium);
  const date = entitlement.expiresAt && formatTimestamp(entitlement.expiresAt);
  return { state, summary: t(`paywall.${state}Summary`, { date }) };
}
