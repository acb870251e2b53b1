import { useIsMutating } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { trackRevocations } from '@/services/auth/revocation';
import { trackSignInState } from '@/services/auth/sign-in-state';
import { DELETE_ACCOUNT_MUTATION_KEY } from '@/services/profile';
import { useSession } from '@/store/use-session';

import { useServices } from './use-services';

/** Cleans up after each session, and opens Sign-in once when one expires. */
export function useSessionEffects(): void {
  const { secureStorage } = useServices();
  const isExpired = useSession((state) => state.endReason === 'expired');
  // Deleting an account revokes its session, possibly before the deletion's own reply arrives.
  const isDeletingAccount = useIsMutating({ mutationKey: DELETE_ACCOUNT_MUTATION_KEY }) > 0;
  const needsSignIn = isExpired && !isDeletingAccount;

  useEffect(() => trackSignInState(), []);
  useEffect(() => trackRevocations(secureStorage), [secureStorage]);
  useEffect(() => {
    if (needsSignIn) router.navigate('/sign-in');
  }, [needsSignIn]);
}
