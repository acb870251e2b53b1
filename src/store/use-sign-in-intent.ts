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

/** Persisted, because opening the e-mailed link may restart the app. */
export const useSignInIntent = create<{ intent: SignInIntent | null }>()(
  persist(() => ({ intent: null as SignInIntent | null }), createPersistOptions('sign-in-intent')),
);
