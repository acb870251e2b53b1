import { focusManager } from '@tanstack/react-query';

import { useLocation, type LocationFix } from '@/store/use-location';

const RECENT_FIX_MAX_AGE_MS = 10 * 60_000;

export function getRecentFix(): LocationFix | null {
  const { fix } = useLocation.getState();
  return fix && Date.now() - fix.timestamp < RECENT_FIX_MAX_AGE_MS ? fix : null;
}

/** Drops an old fix when the app resumes, which may be days later in another town. Returns the function that stops it. */
export function trackFixExpiry(): () => void {
  return focusManager.subscribe(() => useLocation.setState({ fix: getRecentFix() }));
}
