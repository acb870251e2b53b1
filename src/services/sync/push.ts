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

/** Sends `operation` or settles it. After a send it stays queued, and the next call judges it by the server's reply. */
async function advanceVisitOperation(context: SyncContext, operation: VisitOperation): Promise<void> {
  const serverCopy = context.store.replica.visits.rows.get(operation.visit.id);
  const resolution = resolveOperation(operation, serverCopy);
  if (resolution === 'already_applied') return settleOperation(context, operation);
  if (resolution !== 'send') return settleOperation(context, operation, resolution);

  const photoKey = operation.kind === 'setPhoto' ? operation.visit.photoKey : null;
  const photo = photoKey ? context.readPhoto(photoKey) : null;
  if (photoKey && !photo) return settleOperation(context, operation, 'photo_invalid');

  const sentVersion = serverCopy?.version ?? 0;
  const reply = await sendVisitOperation(context.api, operation, sentVersion, photo).catch((error: unknown) => {
    const conflictingCopy = getRefusal(error)?.visit;
    if (!conflictingCopy) throw error;
    return conflictingCopy;
  });
  if (context.signal.aborted) return;

  // Only a server restored from a backup answers with a version that is not newer.
  if (reply.version <= sentVersion) return settleOperation(context, operation, 'version_conflict');
  context.store.mergeServerRows({ visits: [reply] });
}

async function advanceSaveOperation(context: SyncContext, operation: SetSavedOperation): Promise<void> {
  const save = await sendSaveOperation(context.api, operation);
  if (context.signal.aborted) return;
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
    const isAlreadyGone = operation.kind === 'deleteVisit' && refusal.code === 'not_found';
    settleOperation(context, operation, isAlreadyGone ? undefined : refusal.code);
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
