import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './storage';

interface SignInEmail {
  /** The address that Sign-in starts with; empty when none is known. */
  address: string;
  /** When the latest message was requested, in milliseconds; 0 when none was. */
  sentAt: number;
  /** When its link and code expire, in milliseconds. */
  expiresAt: number;
}

/** Persisted, because the system may end the app while the user reads the message. */
export const useSignInEmail = create<SignInEmail>()(
  persist((): SignInEmail => ({ address: '', sentAt: 0, expiresAt: 0 }), createPersistOptions('sign-in-email')),
);

export function hasPendingEmail(): boolean {
  return useSignInEmail.getState().expiresAt > Date.now();
}

export function resetSignInEmail(address = ''): void {
  useSignInEmail.setState({ address, sentAt: 0, expiresAt: 0 });
}
