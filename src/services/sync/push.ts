import type { VisitRecord } from '@/lib/types';

import { getRefusal } from '../api/api-error';
import { resolveOperation } from './conflicts';
import type { Operation, RejectionReason, SetSavedOperation, VisitOperation } from './operations';
import { rebaseSaves, rejectOperation, removeOperation } from './outbox';
import { sendSaveOperation, sendVisitOperation } from './requests';
import type { SyncContext } from './sync-context';

/** Takes `operation` off the queue, into a rejection when there is a `reason`. */
function settleOperation({ store }: SyncContext, operation: Operation, reason?: RejectionReason): void {
  store.updateOutbox((outbox) =>
    reason ? rejectOperation(outbox, operation, reason) : removeOperation(outbox, operation.id),
  );
}

/** `record` is the server's copy after `request`, or null when the server has no visit with that id. */
async function readVisitReply(request: Promise<VisitRecord>) {
  try {
    return { record: await request, isApplied: true };
  } catch (error) {
    const refusal = getRefusal(error);
    if (!refusal?.visit && refusal?.code !== 'not_found') throw error;
    return { record: refusal.visit ?? null, isApplied: false };
  }
}

/** Sends `operation` or settles it. After a 409 it stays queued, and the next call judges it by the newer copy. */
async function advanceVisitOperation(context: SyncContext, operation: VisitOperation): Promise<void> {
  const serverCopy = context.store.replica.visits.rows.get(operation.visit.id);
  const resolution = resolveOperation(operation, serverCopy);
  if (resolution === 'already_applied') return settleOperation(context, operation);
  if (resolution !== 'send') return settleOperation(context, operation, resolution);

  const photoKey = operation.kind === 'setPhoto' ? operation.visit.photoKey : null;
  const photo = photoKey ? context.readPhoto(photoKey) : null;
  if (photoKey && !photo) return settleOperation(context, operation, 'photo_invalid');

  const sentVersion = serverCopy?.version ?? 0;
  const { record, isApplied } = await readVisitReply(sendVisitOperation(context.api, operation, sentVersion, photo));
  if (context.signal.aborted) return;

  const minimumVersion = isApplied ? sentVersion : sentVersion + 1;
  if (serverCopy && (!record || record.version < minimumVersion)) {
    context.store.replica.requireReset();
    throw new Error(`The server has lost version ${sentVersion} of visit ${serverCopy.id}`);
  }
  if (!record) return settleOperation(context, operation, operation.kind === 'deleteVisit' ? undefined : 'not_found');
  if (record.id !== operation.visit.id) throw new Error(`The reply is not visit ${operation.visit.id}`);
  context.store.mergeServerRows({ visits: [record] });
  if (isApplied) settleOperation(context, operation);
}

async function advanceSaveOperation(context: SyncContext, operation: SetSavedOperation): Promise<void> {
  const save = await sendSaveOperation(context.api, operation);
  if (context.signal.aborted) return;
  if (save.placeId !== operation.placeId) throw new Error(`The reply is not the save of ${operation.placeId}`);
  context.store.mergeServerRows({ saves: [save] });
  context.store.updateOutbox((outbox) =>
    rebaseSaves(removeOperation(outbox, operation.id), save.placeId, save.version),
  );
}

/** Throws when `operation` should be tried again later. */
async function advanceOperation(context: SyncContext, operation: Operation): Promise<void> {
  try {
    if (operation.kind === 'setSaved') await advanceSaveOperation(context, operation);
    else await advanceVisitOperation(context, operation);
  } catch (error) {
    const refusal = getRefusal(error);
    if (!refusal || context.signal.aborted) throw error;
    if (refusal.save) context.store.mergeServerRows({ saves: [refusal.save] });
    settleOperation(context, operation, refusal.code);
  }
}

export function findNextWrite(operations: readonly Operation[]): Operation | undefined {
  return operations.find((operation) => operation.kind !== 'setPhoto');
}

/** A photo waits for the writes queued before it on the same visit; no write waits for a photo. */
export function findNextPhoto(operations: readonly Operation[]): Operation | undefined {
  const blockedVisitIds = new Set<string>();
  for (const operation of operations) {
    if (operation.kind === 'setSaved') continue;
    if (operation.kind === 'setPhoto' && !blockedVisitIds.has(operation.visit.id)) return operation;
    blockedVisitIds.add(operation.visit.id);
  }
  return undefined;
}

/** Sends the operations that `findNext` picks, one at a time, until it picks none or a send fails. */
export async function pushOperations(context: SyncContext, findNext: typeof findNextWrite): Promise<void> {
  while (!context.signal.aborted) {
    const operation = findNext(context.store.getOutbox().operations);
    if (!operation) return;
    await advanceOperation(context, operation);
  }
}
