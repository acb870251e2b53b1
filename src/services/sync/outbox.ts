import { readJson, writeJson, type KeyValueStorage } from '@/lib/key-value-storage';

import {
  listVisitOperations,
  type Operation,
  type Rejection,
  type RejectionReason,
  type SetSavedOperation,
} from './operations';

const OUTBOX_KEY = 'outbox';
const FORMAT_VERSION = 1;

/** Everything that exists only on this device. It is one stored value, so an operation becomes a draft atomically. */
export interface Outbox {
  operations: Operation[];
  rejections: Rejection[];
}

export function readOutbox(storage: KeyValueStorage): Outbox {
  const stored = readJson<Outbox & { formatVersion: number }>(storage, OUTBOX_KEY);
  if (!stored) return { operations: [], rejections: [] };
  if (stored.formatVersion !== FORMAT_VERSION) {
    throw new Error(`The outbox has formatVersion ${stored.formatVersion}; this release reads ${FORMAT_VERSION}`);
  }
  return { operations: stored.operations, rejections: stored.rejections };
}

export function writeOutbox(storage: KeyValueStorage, { operations, rejections }: Outbox): void {
  writeJson(storage, OUTBOX_KEY, { formatVersion: FORMAT_VERSION, operations, rejections });
}

export function removeOperation(outbox: Outbox, operationId: string): Outbox {
  return { ...outbox, operations: outbox.operations.filter((operation) => operation.id !== operationId) };
}

function isSaveOf(operation: Operation, placeId: string): operation is SetSavedOperation {
  return operation.kind === 'setSaved' && operation.placeId === placeId;
}

/** Bases the queued saves of `placeId` on `baseVersion`, so that they do not conflict with their own predecessor. */
export function rebaseSaves(outbox: Outbox, placeId: string, baseVersion: number): Outbox {
  const operations = outbox.operations.map((operation) =>
    isSaveOf(operation, placeId) ? { ...operation, baseVersion } : operation,
  );
  return { ...outbox, operations };
}

/** Lists `operation` and the queued operations that build on it. */
function listDependentOperations({ operations }: Outbox, operation: Operation): Operation[] {
  if (operation.kind === 'setSaved') return operations.filter((other) => isSaveOf(other, operation.placeId));
  if (operation.kind === 'setPhoto') return operations.filter((other) => other.id === operation.id);
  return listVisitOperations(operations, operation.visit.id);
}

/** Replaces `operation` and those that build on it with one rejection, whose draft is the user's latest version. */
export function rejectOperation(outbox: Outbox, operation: Operation, reason: RejectionReason): Outbox {
  // The user may have replaced the operation while it was in flight.
  if (!outbox.operations.some(({ id }) => id === operation.id)) return outbox;

  const rejected = listDependentOperations(outbox, operation);
  const latest = rejected.at(-1) ?? operation;
  const hasContent = latest.kind !== 'setSaved' && latest.kind !== 'deleteVisit';
  const rejection: Rejection = {
    id: operation.id,
    kind: hasContent ? operation.kind : latest.kind,
    placeId: operation.placeId,
    reason,
    draft: hasContent ? latest.visit : null,
  };
  return {
    operations: outbox.operations.filter((other) => !rejected.includes(other)),
    rejections: [...outbox.rejections, rejection],
  };
}
