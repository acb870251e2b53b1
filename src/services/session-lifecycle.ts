import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createPersistOptions } from '@/store/storage';
import { endSession, useSession, type SessionEndReason } from '@/store/use-session';

import { clearAccountData, openAccount, releaseTravelStores } from './account';
import type { Services } from './services';

const SESSION_TOKEN_KEY = 'sessionToken';

/** A 401 is also all that a device learns of an account deleted elsewhere, so its rows must not stay for good. */
const EXPIRED_DATA_RETENTION_MS = 7 * 24 * 60 * 60_000;

/** An ended session whose synced data is still on the device. It is stored first, so that a kill only delays it. */
interface PendingCleanup {
  userId: string;
  reason: SessionEndReason;
  endedAt: number;
}

function createCleanupStore() {
  return createStore<{ pending: PendingCleanup | null }>()(
    persist(() => ({ pending: null as PendingCleanup | null }), createPersistOptions('session-cleanup')),
  );
}

/** Restores the stored session, then keeps secure storage and the open account in step with it. */
export function trackSession({ secureStorage, files }: Services): () => void {
  const cleanupStore = createCleanupStore();
  let closeAccount: (() => void) | undefined;

  /** An expired session keeps its rows until they are too old or `nextUserId` is another account. */
  function runPendingCleanup(nextUserId?: string): void {
    const { pending } = cleanupStore.getState();
    if (!pending) return;
    const { userId, endedAt } = pending;
    const canResume = nextUserId ? nextUserId === userId : Date.now() - endedAt < EXPIRED_DATA_RETENTION_MS;
    const reason = pending.reason === 'expired' && !canResume ? 'signedOut' : pending.reason;
    clearAccountData(userId, files, reason);
    if (reason !== 'expired' || nextUserId) cleanupStore.setState({ pending: null });
  }

  function enterAccount(userId: string | undefined): void {
    runPendingCleanup(userId);
    closeAccount = userId ? openAccount(userId, files) : undefined;
  }

  function leaveAccount(userId: string, reason: SessionEndReason): void {
    cleanupStore.setState({ pending: { userId, reason, endedAt: Date.now() } });
    closeAccount?.();
  }

  // After a kill during a sign-out or deletion, the stored user is still the one who left.
  const { pending } = cleanupStore.getState();
  if (pending && pending.reason !== 'expired' && pending.userId === useSession.getState().user?.id) {
    useSession.setState({ user: null });
  }

  const unsubscribe = useSession.subscribe(({ user, sessionToken, endReason }, previous) => {
    const hasUserChanged = user?.id !== previous.user?.id;
    if (hasUserChanged && previous.user) leaveAccount(previous.user.id, endReason ?? 'signedOut');
    if (!sessionToken) void secureStorage.deleteItem(SESSION_TOKEN_KEY);
    else if (sessionToken !== previous.sessionToken) secureStorage.setItem(SESSION_TOKEN_KEY, sessionToken);
    if (!hasUserChanged) return;

    // zustand persists a change after its listeners, but the user must be stored before the cleanup is marked done.
    useSession.setState({ user });
    enterAccount(user?.id);
  });

  // iOS keeps secure storage across a reinstall, so a token without a user in MMKV is a leftover.
  const { user } = useSession.getState();
  const sessionToken = user && secureStorage.getItem(SESSION_TOKEN_KEY);
  useSession.setState({ sessionToken });
  if (user && !sessionToken) endSession('signedOut');
  else enterAccount(user?.id);

  return () => {
    unsubscribe();
    closeAccount?.();
    releaseTravelStores();
  };
}
