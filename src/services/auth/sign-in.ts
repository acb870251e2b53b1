import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { Language } from '@/lib/types';
import { startSession, useSession } from '@/store/use-session';
import { hasPendingEmail, useSignInEmail } from '@/store/use-sign-in-email';
import { renewSignInIntent } from '@/store/use-sign-in-intent';

import { api, API_URL } from '../api/api';
import { getRefusal } from '../api/api-error';
import { readBody } from '../api/create-api-client';
import type { SecureStorage } from '../services';
import { createCodeVerifier, deriveCodeChallenge } from './pkce';

const CODE_VERIFIER_KEY = 'codeVerifier';
const CALLBACK_PATH = 'auth/callback';

/** The query with which the server returns to the app. */
export type CallbackParams = { linkToken?: string; error?: string };

export type CallbackOutcome = 'signedIn' | 'otherDevice' | 'linkInvalid' | 'googleDenied' | 'googleFailed';

/** By link token. Android delivers one redirect both to the auth session and to the router. */
const activeRedemptions = new Map<string, Promise<CallbackOutcome>>();

/** Starts a sign-in attempt. The verifier is kept while an e-mail is pending, so that its link stays valid. */
async function startAttempt(secureStorage: SecureStorage) {
  const codeVerifier = (hasPendingEmail() && secureStorage.getItem(CODE_VERIFIER_KEY)) || createCodeVerifier();
  secureStorage.setItem(CODE_VERIFIER_KEY, codeVerifier);
  renewSignInIntent();
  return { codeChallenge: await deriveCodeChallenge(codeVerifier), redirectUri: createURL(CALLBACK_PATH) };
}

export async function requestSignInEmail(secureStorage: SecureStorage, address: string, language: Language) {
  const body = { email: address, language, ...(await startAttempt(secureStorage)) };
  const { expiresInSeconds } = await readBody(api.POST('/auth/request-link', { body }));
  const sentAt = Date.now();
  useSignInEmail.setState({ address, sentAt, expiresAt: sentAt + expiresInSeconds * 1000 });
}

/** Exchanges a typed code or a link's token for a session. */
export async function redeemCredential(
  secureStorage: SecureStorage,
  credential: { code: string } | { linkToken: string },
): Promise<void> {
  const body = { ...credential, codeVerifier: secureStorage.getItem(CODE_VERIFIER_KEY) ?? '' };
  startSession(await readBody(api.POST('/auth/verify-link', { body })));
  void secureStorage.deleteItem(CODE_VERIFIER_KEY);
}

async function redeemLink(secureStorage: SecureStorage, linkToken: string): Promise<CallbackOutcome> {
  if (!secureStorage.getItem(CODE_VERIFIER_KEY)) return 'otherDevice';
  try {
    await redeemCredential(secureStorage, { linkToken });
    return 'signedIn';
  } catch (error) {
    if (getRefusal(error)) return 'linkInvalid';
    throw error;
  }
}

/** Finishes a sign-in from its redirect. Rejects only when a retry may succeed. */
export async function handleCallback(
  secureStorage: SecureStorage,
  { linkToken, error }: CallbackParams,
): Promise<CallbackOutcome> {
  if (useSession.getState().user) return 'signedIn';
  if (error) return error === 'access_denied' ? 'googleDenied' : 'googleFailed';
  if (!linkToken) return 'linkInvalid';

  const redemption =
    activeRedemptions.get(linkToken) ??
    redeemLink(secureStorage, linkToken).finally(() => activeRedemptions.delete(linkToken));
  activeRedemptions.set(linkToken, redemption);
  return redemption;
}

export async function signInWithGoogle(
  secureStorage: SecureStorage,
  language: Language,
): Promise<CallbackOutcome | 'cancelled'> {
  const attempt = await startAttempt(secureStorage);
  const query = new URLSearchParams({ ...attempt, language });
  const result = await openAuthSessionAsync(`${API_URL}/auth/google/start?${query}`, attempt.redirectUri);
  if (result.type !== 'success') return 'cancelled';
  return handleCallback(secureStorage, Object.fromEntries(new URL(result.url).searchParams));
}
