import { useConnection } from '@/store/use-connection';
import { endSession, useSession } from '@/store/use-session';

import { createApiClient, type ApiClient } from './create-api-client';

/** Inlined by the bundler. app.config.js refuses a production build without it. */
export const API_URL = String(process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, '');

export function createAppApiClient(getSessionToken: () => string | null): ApiClient {
  return createApiClient({
    baseUrl: API_URL,
    fetch: (request, init) => fetch(request, init),
    getSessionToken,
    onUnauthorized: () => endSession('expired'),
    onReachabilityChange: (isServerReachable) => useConnection.setState({ isServerReachable }),
  });
}

/** Calls the API as whoever is signed in at the time of the call. */
export const api = createAppApiClient(() => useSession.getState().sessionToken);

/** Headers for requests that bypass the client: images and file downloads. */
export function getAuthorizationHeaders(): Record<string, string> {
  const { sessionToken } = useSession.getState();
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}
