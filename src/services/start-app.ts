import { create } from 'zustand';

import { trackAppActivity } from './app-activity';
import { trackRevocations } from './auth/revocation';
import { trackSignInState } from './auth/sign-in-state';
import { trackOfflineContent } from './content/track-offline-content';
import { trackPremiumAccess } from './premium-access';
import { trackReceiptDelivery } from './purchases/receipt-delivery';
import { trackStoreUpdates } from './purchases/store-updates';
import { trackFixExpiry } from './recent-fix';
import type { Services } from './services';
import { trackSession } from './session-lifecycle';

/** Screens wait for `isStarted`, so that none of them renders or fetches as a guest before the session is restored. */
export const useAppStatus = create(() => ({ isStarted: false }));

/** Starts everything that runs outside screens. Returns the function that stops it. */
export function startApp(services: Services): () => void {
  const stoppers = [
    trackAppActivity(),
    trackSession(services),
    trackSignInState(),
    trackRevocations(services.secureStorage),
    trackPremiumAccess(),
    trackFixExpiry(),
    trackReceiptDelivery(),
    trackStoreUpdates(services.billing),
    trackOfflineContent(services.files),
  ];
  useAppStatus.setState({ isStarted: true });
  return () => {
    useAppStatus.setState({ isStarted: false });
    stoppers.forEach((stop) => stop());
  };
}
