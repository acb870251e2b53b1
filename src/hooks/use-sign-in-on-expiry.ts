import { useIsMutating } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { DELETE_ACCOUNT_MUTATION_KEY } from '@/services/profile';
import { useSession } from '@/store/use-session';

/** Opens Sign-in once when the session expires. */
export function useSignInOnExpiry(): void {
  const isExpired = useSession((state) => state.endReason === 'expired');
  // Deleting an account revokes its session, possibly before the deletion's own reply arrives.
  const isDeletingAccount = useIsMutating({ mutationKey: DELETE_ACCOUNT_MUTATION_KEY }) > 0;
  const needsSignIn = isExpired && !isDeletingAccount;

  useEffect(() => {
    if (needsSignIn) router.navigate('/sign-in');
  }, [needsSignIn]);
}
