import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Session, User } from '@/lib/types';

import { createPersistOptions } from './storage';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  user: User | null;
  /** Kept in secure storage, never in MMKV. */
  sessionToken: string | null;
  /** When the server issued `sessionToken`, in milliseconds. */
  issuedAt: number;
  /** Why the last session ended; null while signed in and after a restart. */
  endReason: SessionEndReason | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ user: null, sessionToken: null, issuedAt: 0, endReason: null }), {
    ...createPersistOptions<SessionState, Pick<SessionState, 'user' | 'issuedAt'>>('session'),
    partialize: ({ user, issuedAt }) => ({ user, issuedAt }),
  }),
);

export function startSession({ user, sessionToken }: Session): void {
  useSession.setState({ user, sessionToken, issuedAt: Date.now(), endReason: null });
}

export function endSession(endReason: SessionEndReason): void {
  useSession.setState({ user: null, sessionToken: null, endReason });
}

/** Ignores a reply that arrives after its user has signed out. */
export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}
