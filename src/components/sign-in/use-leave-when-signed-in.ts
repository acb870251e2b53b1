import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { openVisitForm } from '@/components/visit/open-visit-form';
import { navigateBack } from '@/components/ui/navigation-bar';
import { i18n } from '@/i18n/i18n';
import { useAccount, type Account } from '@/store/use-account';
import { useSession } from '@/store/use-session';
import { setSignInIntent, useSignInIntent } from '@/store/use-sign-in-intent';
import { showToast } from '@/store/use-toast';

function completeIntent(account: Account): void {
  const { intent } = useSignInIntent.getState();
  if (intent) router.dismissTo(intent.returnPath);
  else navigateBack();

  const action = intent?.action;
  // The Paywall completes and clears these two itself, in `usePurchaseIntent`.
  if (action?.kind === 'subscribe' || action?.kind === 'restore') return;
  setSignInIntent(null);
  if (action?.kind === 'logVisit') return openVisitForm({ placeId: action.placeId });
  if (action?.kind === 'save') account.actions.setSaved(action.placeId, true);

  const email = useSession.getState().user?.email;
  showToast(email ? i18n.t('signIn.signedInAs', { email }) : i18n.t('signIn.signedIn'));
}

/** Once the user is signed in, returns to the screen that led to Sign-in and completes its action. */
export function useLeaveWhenSignedIn(): void {
  const account = useAccount((state) => state.account);
  // The link's screen opens above Sign-in, and only the focused one of the two may navigate.
  useFocusEffect(
    useCallback(() => {
      if (account) completeIntent(account);
    }, [account]),
  );
}
