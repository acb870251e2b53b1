import { endSession, useSession } from '@/store/use-session';

import { clearAccountData, openAccount } from './account';
import type { Services } from './services';

const SESSION_TOKEN_KEY = 'sessionToken';

/** Restores the stored session, then keeps secure storage and the open account in step with it. */
export function trackSession({ secureStorage, files }: Services): () => void {
  let closeAccount: (() => void) | undefined;

  const unsubscribe = useSession.subscribe(({ user, sessionToken, endReason }, previous) => {
    if (!sessionToken) void secureStorage.deleteItem(SESSION_TOKEN_KEY);
    else if (sessionToken !== previous.sessionToken) secureStorage.setItem(SESSION_TOKEN_KEY, sessionToken);

    if (user?.id === previous.user?.id) return;
    closeAccount?.();
    if (previous.user) clearAccountData(previous.user.id, files, endReason);
    closeAccount = user ? openAccount(user.id, files) : undefined;
  });

  // iOS keeps secure storage across a reinstall, so a token without a user in MMKV is a leftover.
  const { user } = useSession.getState();
  const sessionToken = user && secureStorage.getItem(SESSION_TOKEN_KEY);
  useSession.setState({ sessionToken });
  if (user && sessionToken) closeAccount = openAccount(user.id, files);
  else if (user) endSession('signedOut');

  return () => {
    unsubscribe();
    closeAccount?.();
  };
}
