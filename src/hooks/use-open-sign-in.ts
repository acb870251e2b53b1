import { router, useRoutePath } from 'expo-router';

import { useSignInIntent, type AccountAction } from '@/store/use-sign-in-intent';

/** Returns a function that opens Sign-in, which then returns to this screen and completes `action`. */
export function useOpenSignIn(): (action?: AccountAction) => void {
  const returnPath = useRoutePath() ?? '/';
  return (action) => {
    useSignInIntent.setState({ intent: { returnPath, action: action ?? null } });
    router.push('/sign-in');
  };
}
