import { useSession } from '@/store/use-session';
import { hasPendingEmail, resetSignInEmail } from '@/store/use-sign-in-email';
import { discardExpiredIntent, setSignInIntent } from '@/store/use-sign-in-intent';

/** Clears what an earlier sign-in left behind when a session starts or ends. Returns the function that stops it. */
export function trackSignInState(): () => void {
  discardExpiredIntent();
  return useSession.subscribe(({ user, endReason }, previous) => {
    if (user?.id === previous.user?.id && endReason === previous.endReason) return;
    // Unsynced visits wait for the same account, so an expired session leaves its address in the form.
    resetSignInEmail(endReason === 'expired' ? (previous.user?.email ?? '') : '');
    if (user) discardExpiredIntent();
    else setSignInIntent(null);
  });
}

/** Call it when Sign-in closes. The intent stays only while an e-mailed link can still complete it. */
export function discardAbandonedIntent(): void {
  if (!useSession.getState().user && !hasPendingEmail()) setSignInIntent(null);
}
