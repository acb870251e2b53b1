import { useSession } from '@/store/use-session';

import { API_URL } from '../api/api';
import { ApiError } from '../api/api-error';
import { createApiClient } from '../api/create-api-client';
import { subscribeToActivity } from '../app-activity';
import { RetryingTask } from '../retrying-task';
import type { SecureStorage } from '../services';

const REVOCATION_QUEUE_KEY = 'revocationQueue';

async function revokeSession(sessionToken: string): Promise<void> {
  // The app's client would end the next user's session on a 401 for this token.
  const client = createApiClient({
    baseUrl: API_URL,
    fetch: (request, init) => fetch(request, init),
    getSessionToken: () => sessionToken,
    onUnauthorized: () => undefined,
    onReachabilityChange: () => undefined,
  });
  try {
    await client.POST('/auth/sign-out');
  } catch (error) {
    const isAlreadyRevoked = error instanceof ApiError && error.problem?.status === 401;
    if (!isAlreadyRevoked) throw error;
  }
}

/**
 * Revokes each session that the user signs out of. Its token waits in secure storage until the server is reachable.
 * Returns the function that stops it.
 */
export function trackRevocations(secureStorage: SecureStorage): () => void {
  const readQueue = () => JSON.parse(secureStorage.getItem(REVOCATION_QUEUE_KEY) ?? '[]') as string[];
  const writeQueue = (tokens: string[]) => secureStorage.setItem(REVOCATION_QUEUE_KEY, JSON.stringify(tokens));

  const controller = new AbortController();
  const task = new RetryingTask(async () => {
    for (const sessionToken of readQueue()) {
      await revokeSession(sessionToken);
      writeQueue(readQueue().filter((token) => token !== sessionToken));
    }
  }, controller.signal);

  const unsubscribers = [
    subscribeToActivity((isActive) => {
      if (isActive) void task.requestRun();
    }),
    useSession.subscribe(({ endReason }, previous) => {
      if (endReason !== 'signedOut' || !previous.sessionToken) return;
      writeQueue([...readQueue(), previous.sessionToken]);
      void task.requestRun();
    }),
  ];
  return () => {
    controller.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
