import { create } from 'zustand';

import { hasPremiumAccess } from '@/lib/access';
import type { Tier } from '@/lib/types';

import { useSession } from './use-session';

/** Holds the result of a rule that depends on the clock, so that screens re-render when it changes. */
export const usePremium = create(() => ({ hasPremium: false }));

export function updatePremiumAccess(): void {
  usePremium.setState({ hasPremium: hasPremiumAccess(useSession.getState().user?.entitlement, Date.now()) });
}

/** Screens use this, not the `locked` field of cached content, which is only as recent as its response. */
export function useIsLocked({ tier }: { tier: Tier }): boolean {
  return usePremium((state) => tier === 'premium' && !state.hasPremium);
}
