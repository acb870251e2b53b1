import type { SyncPage } from '@/lib/types';

import { readBody } from '../api/create-api-client';
import { haveSameFields, type Operation } from './operations';
import { isLiveVisit } from './replica';
import type { SyncContext } from './sync-context';

/** Fetches every page after the stored cursor and joins them, keeping the newest copy of each row. */
async function fetchChanges({ api, store }: SyncContext): Promise<Omit<SyncPage, 'hasMore'>> {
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
 * After the server was restored from a backup, this device may hold the only copy of recent rows. Queuing them again
 * restores those that the server lacks, and turns a visit that it has in an older form into a draft.
 */
function createRecoveryOperations(context: SyncContext, server: Pick<SyncPage, 'visits' | 'saves'>): Operation[] {
  const { store, createId, readPhoto } = context;
  const serverVisits = new Map(server.visits.map((visit) => [visit.id, visit]));
  const serverSaveIds = new Set(server.saves.map((save) => save.placeId));
  const operations: Operation[] = [];

  for (const visit of [...store.replica.visits.rows.values()].filter(isLiveVisit)) {
    const { placeId, photoKey } = visit;
    const record = serverVisits.get(visit.id);
    const serverCopy = isLiveVisit(record) ? record : null;
    if (!serverCopy || !haveSameFields(serverCopy, visit)) {
      operations.push({ id: createId(), kind: 'createVisit', placeId, visit });
    }
    if (photoKey && photoKey !== serverCopy?.photoKey && readPhoto(photoKey)) {
      operations.push({ id: createId(), kind: 'setPhoto', placeId, visit, basePhotoKeys: [null] });
    }
  }
  for (const { placeId, deleted } of store.replica.saves.rows.values()) {
    if (deleted || serverSaveIds.has(placeId)) continue;
    operations.push({ id: createId(), kind: 'setSaved', placeId, isSaved: true, baseVersion: 0 });
  }
  return operations;
}

export async function pullChanges(context: SyncContext): Promise<void> {
  const changes = await fetchChanges(context);
  if (context.signal.aborted) return;

  const { store } = context;
  if (changes.reset) {
    const recovery = createRecoveryOperations(context, changes);
    store.updateOutbox((outbox) => ({ ...outbox, operations: [...recovery, ...outbox.operations] }));
    store.clearServerRows();
  }
  store.mergeServerRows(changes);
  // The cursor moves last, so a kill before this line only repeats the pull.
  store.replica.setCursor(changes.cursor);
}
