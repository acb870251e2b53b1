import { createHash } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { resetSignInEmail } from '@/store/use-sign-in-email';
import { setSignInIntent } from '@/store/use-sign-in-intent';

import { buildUser } from './builders';
import type { ApiHandlers } from './mock-api';
import { pressButton } from './press-button';
import { advanceTime } from './render-app';

export const LINK_ROUTE = '/auth/callback?linkToken=link-token';

/** Gives expo-crypto Node's implementation, and removes what an earlier sign-in left on the device. */
export function prepareSignIn() {
  Object.assign(jest.requireMock('expo-crypto'), {
    getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
    digestStringAsync: async (algorithm: string, data: string, { encoding }: { encoding: 'base64' | 'hex' }) =>
      createHash(algorithm).update(data).digest(encoding),
  });
  resetSignInEmail();
  setSignInIntent(null);
}

/** A server that offers Google and accepts every address, link and code. */
export function createSignInApi(overrides: ApiHandlers = {}) {
  return {
    'GET /auth/providers': () => ({ google: true }),
    'POST /auth/request-link': jest.fn(() => ({ expiresInSeconds: 900 })),
    'POST /auth/verify-link': jest.fn(() => ({ sessionToken: 'new-token', user: buildUser() })),
    ...overrides,
  };
}

export function readRequestBodies(handler: jest.Mock) {
  return Promise.all(handler.mock.calls.map(([request]) => request.clone().json()));
}

export async function submitAddress(address = 'traveller@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), address);
  await pressButton('Send sign-in link');
}

/** Delivers a deep link to the running app. */
export async function openLink() {
  act(() => router.navigate(LINK_ROUTE));
  await advanceTime(10);
}
