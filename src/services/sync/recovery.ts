import type { SavedPlace, SyncPage, Visit, VisitRecord } from '@/lib/types';

import { haveSameFields, pickVisitFields, type Operation, type Rejection } from './operations';
import { isLiveVisit } from './replica';
import type { SyncContext } from './sync-context';

function createVisitRecovery(context: SyncContext, visit: Visit, record: VisitRecord | undefined): Operation[] {
  const { placeId, photoKey } = visit;
  const describeChange = () => ({ id: context.createId(), placeId, visit });
  const serverCopy = isLiveVisit(record) ? record : null;
  const operations: Operation[] = [];

  if (!record) operations.push({ ...describeChange(), kind: 'createVisit' });
  if (!serverCopy || !haveSameFields(serverCopy, visit)) {
    // An edit based on its own result overwrites nothing: it becomes a draft unless the server has the same fields.
    operations.push({ ...describeChange(), kind: 'updateVisit', baseFields: pickVisitFields(visit) });
  }
  if (photoKey && photoKey !== serverCopy?.photoKey && context.readPhoto(photoKey)) {
    operations.push({ ...describeChange(), kind: 'setPhoto', basePhotoKeys: [null] });
  }
  return operations;
}

function createSaveRecovery({ store, createId }: SyncContext, serverSaves: SavedPlace[]): Operation[] {
  const serverVersions = new Map(serverSaves.map((save) => [save.placeId, save.version]));
  return [...store.replica.saves.rows.values()]
    .filter((save) => save.version > (serverVersions.get(save.placeId) ?? 0))
    .map(({ placeId, deleted }) => ({
      id: createId(),
      kind: 'setSaved',
      placeId,
      isSaved: !deleted,
      baseVersion: null,
    }));
}

function createDeletion(id: string, visit: Visit): Operation {
  return { id, kind: 'deleteVisit', placeId: visit.placeId, visit, basePhotoKeys: [visit.photoKey] };
}

function createDeletedDraft(id: string, draft: Visit): Rejection {
  return { id, kind: 'updateVisit', placeId: draft.placeId, reason: 'visit_deleted', draft };
}

function clearBaseVersion(operation: Operation): Operation {
  return operation.kind === 'setSaved' ? { ...operation, baseVersion: null } : operation;
}

/**
 * After the server was restored from a backup, this device may hold the only copy of recent changes. This queues them
 * again, given all rows of the `server`. Queuing them twice, as after a kill, changes the server no further.
 */
export function enqueueRecovery(context: SyncContext, server: Pick<SyncPage, 'visits' | 'saves'>): void {
  const { store, createId } = context;
  const localVisits = store.replica.visits.rows;
  const serverVisits = new Map(server.visits.map((visit) => [visit.id, visit]));
  const liveVisits = [...localVisits.values()].filter(isLiveVisit);
  const revivedVisits = server.visits.filter(isLiveVisit).filter(({ id }) => localVisits.get(id)?.deleted);

  store.updateOutbox(({ operations, rejections }) => ({
    operations: [
      ...liveVisits.flatMap((visit) => createVisitRecovery(context, visit, serverVisits.get(visit.id))),
      ...revivedVisits.map((visit) => createDeletion(createId(), visit)),
      ...createSaveRecovery(context, server.saves),
      ...operations.map(clearBaseVersion),
    ],
    // Another device may have written the note of a revived visit after the restore.
    rejections: [
      ...rejections,
      ...revivedVisits.filter(({ note }) => note).map((visit) => createDeletedDraft(createId(), visit)),
    ],
  }));
}
