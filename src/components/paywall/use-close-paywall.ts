import { router, useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/ui/navigation-bar';

/** A deep link can set `contentPath` too, and the router would open an external URL. */
const CONTENT_PATH_PATTERN = /^\/(collections|places)\//;

/**
 * Returns a function that leaves the Paywall for the content that opened it. That content is no longer below the
 * Paywall if a sign-in link has restarted the app.
 */
export function useClosePaywall(): () => void {
  const { contentPath = '' } = useLocalSearchParams<{ contentPath?: string }>();
  return CONTENT_PATH_PATTERN.test(contentPath) ? () => router.dismissTo(contentPath) : navigateBack;
}
