import type { SyncPage } from '@/lib/types';

import { readBody } from '../api/create-api-client';
import { enqueueRecovery } from './recovery';
import type { Replica } from './replica';
import type { SyncContext } from './sync-context';

type Changes = Omit<SyncPage, 'hasMore'>;

/** Fetches every page after the stored cursor and joins them, keeping the newest copy of each row. */
async function fetchChanges({ api, store }: SyncContext): Promise<Changes> {
  const pages: SyncPage[] = [];
  let cursor = store.replica.getCursor();
  do {
    const page = await readBody(api.GET('/sync', { params: { query: { cursor } } }));
    pages.push(page);
    cursor = page.cursor;
  } while (pages.at(-1)?.hasMore);

  const visits = new Map(pages.flatMap((page) => page.visits).map((visit) => [visit.id, visit]));
  const saves = new Map(pages.flatMap((page) => page.saves).map((save) => [save.placeId, save]));
  return { visits: [...visits.values()], saves: [...saves.values()], cursor, reset: pages.some((page) => page.reset) };
}

/**
 * The server notices a restore only by the cursor, but replies to writes carry `replica` past its cursor.
 * `knownVersion` is its latest version before the request; a row above that comes from a concurrent upload.
 */
function hasServerLostVersions(replica: Replica, knownVersion: number, changes: Changes): boolean {
  const isLost = (storedVersion: number, version: number) => version < storedVersion && storedVersion <= knownVersion;
  return (
    changes.cursor < knownVersion ||
    changes.visits.some((visit) => isLost(replica.visits.getStoredVersion(visit), visit.version)) ||
    changes.saves.some((save) => isLost(replica.saves.getStoredVersion(save), save.version))
  );
}

export async function pullChanges(context: SyncContext): Promise<void> {
  const { store } = context;
  const { replica } = store;
  const knownVersion = replica.getLatestVersion();
  const changes = await fetchChanges(context);
  if (context.signal.aborted) return;

  if (changes.reset) {
    // Until the cursor moves, a kill repeats the reset, so no row of the lost history is taken for the server's.
    replica.requireReset();
    enqueueRecovery(context, changes);
    store.clearServerRows();
  } else if (hasServerLostVersions(replica, knownVersion, changes)) {
    replica.requireReset();
    throw new Error(`The server at version ${changes.cursor} has lost a version up to ${knownVersion}`);
  }
  store.mergeServerRows(changes);
  // The cursor moves last, so a kill before this line only repeats the pull.
  store.completePull(changes.cursor);
}
