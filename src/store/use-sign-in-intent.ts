import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './storage';

/** An action that needs an account. */
export type AccountAction =
  | { kind: 'save'; placeId: string }
  | { kind: 'logVisit'; placeId: string }
  | { kind: 'subscribe'; planId: string }
  | { kind: 'restore' };

export interface SignInIntent {
  /** The screen that led to Sign-in. */
  returnPath: string;
  action: AccountAction | null;
}

interface SignInIntentState {
  intent: SignInIntent | null;
  /** When `intent` counts as abandoned, in milliseconds. */
  expiresAt: number;
}

/** A little longer than a sign-in link is valid. */
export const INTENT_LIFETIME_MS = 20 * 60_000;

/** Persisted, because opening the e-mailed link may restart the app. */
export const useSignInIntent = create<SignInIntentState>()(
  persist((): SignInIntentState => ({ intent: null, expiresAt: 0 }), createPersistOptions('sign-in-intent')),
);

export function setSignInIntent(intent: SignInIntent | null): void {
  useSignInIntent.setState({ intent, expiresAt: Date.now() + INTENT_LIFETIME_MS });
}

/** Restarts the intent's lifetime, so that it outlasts a link that is requested now. */
export function renewSignInIntent(): void {
  setSignInIntent(useSignInIntent.getState().intent);
}

export function discardExpiredIntent(): void {
  const { intent, expiresAt } = useSignInIntent.getState();
  if (intent && expiresAt <= Date.now()) setSignInIntent(null);
}
