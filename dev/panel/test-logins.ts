import { randomUUID } from 'expo-crypto';

import type { Session } from '@/lib/types';
import { createAppApiClient } from '@/services/api/api';
import { readBody } from '@/services/api/create-api-client';
import { startSession } from '@/store/use-session';

import { createPaidTerms, issueReceipt, YEARLY_PLAN } from '../billing/fake-store';
import { postDevRoute } from '../dev-api';

function createUniqueAddress(name: string): string {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

async function startTestSession(email: string, persona?: 'traveller' | 'lapsed'): Promise<void> {
  startSession(await postDevRoute<Session>('/dev/sessions', { email, persona }));
}

/** Subscribes through the fake store, so that the panel's store events apply to this subscription. */
async function startSubscriberSession(): Promise<void> {
  const { sessionToken } = await postDevRoute<Session>('/dev/sessions', { email: createUniqueAddress('subscriber') });
  const api = createAppApiClient(() => sessionToken);
  await api.POST('/entitlement/verify', { body: { receipt: await issueReceipt(createPaidTerms(YEARLY_PLAN)) } });
  startSession({ sessionToken, user: await readBody(api.GET('/me')) });
}

export const TEST_LOGINS = [
  {
    title: 'New user',
    description: 'A new, empty account',
    signIn: () => startTestSession(createUniqueAddress('new')),
  },
  {
    title: 'Traveller',
    description: 'A well-filled passport, the same on every device',
    signIn: () => startTestSession('test-traveller@example.com', 'traveller'),
  },
  {
    title: 'Subscriber',
    description: 'A new account with a yearly plan',
    signIn: startSubscriberSession,
  },
  {
    title: 'Lapsed subscriber',
    description: 'A new account with visits to locked places',
    signIn: () => startTestSession(createUniqueAddress('lapsed'), 'lapsed'),
  },
];
