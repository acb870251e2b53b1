import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';

import { openAccountStorage } from '@/store/storage';
import { useAccount } from '@/store/use-account';
import { startSession, updateUser, useSession, type SessionEndReason } from '@/store/use-session';

import { API_URL, createAppApiClient } from './api/api';
import { readBody, type ApiClient } from './api/create-api-client';
import { subscribeToActivity } from './app-activity';
import { refreshContent } from './content/content-queries';
import { purgeAccountContent } from './content/offline-content';
import { deleteExports } from './exports';
import { RetryingTask } from './retrying-task';
import { completeInterruptedSaves } from './save-visit';
import type { FileStorage } from './services';
import { connectLiveUpdates, type LiveUpdate } from './sync/live-updates';
import { SyncEngine } from './sync/sync-engine';
import { TravelActions } from './sync/travel-actions';
import { TravelStore } from './sync/travel-store';
import { deleteUnusedPhotos, getPhotoPath } from './visit-photos';

const TOKEN_REFRESH_AGE_MS = 24 * 60 * 60_000;

const travelStores = new Map<string, TravelStore>();

/** A form can outlive its session. If the next session had its own store, each would overwrite the other's outbox. */
function getTravelStore(userId: string): TravelStore {
  const store = travelStores.get(userId) ?? new TravelStore(openAccountStorage(userId));
  travelStores.set(userId, store);
  return store;
}

export function releaseTravelStores(): void {
  travelStores.clear();
}

/** Reloads the user, and renews a session token older than a day so that the session slides. */
async function refreshProfile(api: ApiClient, signal: AbortSignal): Promise<void> {
  // issuedAt is in the future after the device's clock was set back.
  if (Math.abs(Date.now() - useSession.getState().issuedAt) < TOKEN_REFRESH_AGE_MS) {
    updateUser(await readBody(api.GET('/me')));
    return;
  }
  const session = await readBody(api.POST('/auth/refresh'));
  if (!signal.aborted) startSession(session);
}

/** Opens the data of `userId` and keeps it in sync. Returns the function that closes it. */
export function openAccount(userId: string, files: FileStorage): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  // A closed account must never send its queue with the next user's token.
  const getSessionToken = () => (signal.aborted ? null : useSession.getState().sessionToken);
  const api = createAppApiClient(getSessionToken);

  const store = getTravelStore(userId);
  const readPhoto = (photoKey: string) => files.getBlob(getPhotoPath(userId, photoKey));
  const engine = new SyncEngine({ api, store, createId: randomUUID, readPhoto, signal });
  const profileTask = new RetryingTask(() => refreshProfile(api, signal), signal);

  async function requestSync() {
    await Promise.all([engine.requestSync(), profileTask.requestRun()]);
  }

  function handleLiveUpdate(update: LiveUpdate) {
    if (update === 'catalog') void refreshContent();
    else if (update === 'visits') void engine.requestSync();
    else void requestSync();
  }

  let disconnect: (() => void) | undefined;
  const unsubscribeFromActivity = subscribeToActivity((isActive) => {
    disconnect?.();
    if (!isActive) return;
    void requestSync();
    // The profile request confirms a refused socket with a 401, which ends the session.
    const onUnauthorized = () => void profileTask.requestRun();
    disconnect = connectLiveUpdates({ apiUrl: API_URL, getSessionToken, onUpdate: handleLiveUpdate, onUnauthorized });
  });

  deleteUnusedPhotos(files, userId, store.state.getState());
  deleteExports(files);
  const actions = new TravelActions(store, randomUUID, () => void engine.requestSync());
  const account = { userId, travel: store.state, actions, requestSync };
  completeInterruptedSaves(account);
  useAccount.setState({ account });

  return () => {
    controller.abort();
    unsubscribeFromActivity();
    disconnect?.();
    useAccount.setState({ account: null });
  };
}

/** Removes what the next user must not see. Unsynced writes and drafts stay, hidden, unless the account is deleted. */
export function clearAccountData(userId: string, files: FileStorage, reason: SessionEndReason): void {
  const store = getTravelStore(userId);
  // A server restored from a backup may have lost the session together with rows that now exist only here.
  if (reason === 'expired') store.replica.clearCursor();
  else store.clearServerRows();

  if (reason === 'accountDeleted') {
    store.updateOutbox(() => ({ operations: [], rejections: [] }));
    openAccountStorage(userId).clearAll();
  }
  deleteUnusedPhotos(files, userId, store.state.getState());
  deleteExports(files);
  purgeAccountContent(files);
  void Image.clearDiskCache();
}
