import { router, useRoutePath } from 'expo-router';

import { setSignInIntent, type AccountAction } from '@/store/use-sign-in-intent';

/** Returns a function that opens Sign-in, which then returns to this screen and completes `action`. */
export function useOpenSignIn(): (action?: AccountAction) => void {
  const returnPath = useRoutePath() ?? '/';
  return (action) => {
    setSignInIntent({ returnPath, action: action ?? null });
    router.navigate('/sign-in');
  };
}
