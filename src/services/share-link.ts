import type { User } from '@/lib/types';
import { useAccount } from '@/store/use-account';
import { updateUser, useSession } from '@/store/use-session';

import { api } from './api/api';
import { readBody } from './api/create-api-client';

function storeShareLink(userId: string, shareLink: User['shareLink']): void {
  const { user } = useSession.getState();
  if (user?.id === userId) updateUser({ ...user, shareLink });
  // A profile request in flight may still answer with the earlier link. This one runs after it.
  void useAccount.getState().account?.requestSync();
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
