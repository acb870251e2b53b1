import type { User } from '@/lib/types';
import { useAccount } from '@/store/use-account';
import { updateUser, useSession } from '@/store/use-session';

import { api } from './api/api';
import { readBody, REQUEST_TIMEOUT_MS } from './api/create-api-client';

let cancelOverride: (() => void) | undefined;

/**
 * Stores `shareLink` in the profile of `userId`. A profile request that was already in flight may still answer with
 * the earlier link, so `shareLink` overrides every reply until such requests have timed out. The profile is then
 * reloaded, in case another device changed the link meanwhile.
 */
function storeShareLink(userId: string, shareLink: User['shareLink']): void {
  function applyOverride() {
    const { user } = useSession.getState();
    if (user?.id === userId && user.shareLink?.token !== shareLink?.token) updateUser({ ...user, shareLink });
  }

  cancelOverride?.();
  applyOverride();
  const unsubscribe = useSession.subscribe(applyOverride);
  const timer = setTimeout(() => {
    unsubscribe();
    void useAccount.getState().account?.requestSync();
  }, REQUEST_TIMEOUT_MS);

  cancelOverride = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Returns the URL of the active link of `user`, creating one when there is none. */
export async function ensureShareUrl(user: User): Promise<string> {
  if (user.shareLink) return user.shareLink.url;
  const shareLink = await readBody(api.POST('/share-links'));
  storeShareLink(user.id, shareLink);
  return shareLink.url;
}

/** Never queued: the link is shown as revoked only once the server has confirmed it. */
export async function revokeShareLink(userId: string, token: string): Promise<void> {
  await api.DELETE('/share-links/{token}', { params: { path: { token } } });
  storeShareLink(userId, null);
}
