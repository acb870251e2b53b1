import { focusManager } from '@tanstack/react-query';

import { useAccount } from '@/store/use-account';
import { updatePremiumAccess, usePremium } from '@/store/use-premium';
import { useSession } from '@/store/use-session';

import { refreshContent } from './content/content-queries';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

/** Keeps `usePremium` true to the entitlement and the clock, and reloads content when access changes. */
export function trackPremiumAccess(): () => void {
  updatePremiumAccess();
  const timer = setInterval(updatePremiumAccess, EXPIRY_CHECK_INTERVAL_MS);
  const unsubscribers = [
    useSession.subscribe(updatePremiumAccess),
    focusManager.subscribe(updatePremiumAccess),
    usePremium.subscribe((state, previous) => {
      if (state.hasPremium === previous.hasPremium) return;
      void refreshContent();
      // The store may have renewed a subscription that the cached entitlement shows as ended.
      void useAccount.getState().account?.requestSync();
    }),
  ];
  return () => {
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
