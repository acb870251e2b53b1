import { readJson, writeJson, type KeyValueStorage } from '@/lib/key-value-storage';
import type { LocalVisit } from '@/lib/types';

import {
  listVisitOperations,
  type Operation,
  type Rejection,
  type RejectionReason,
  type SetSavedOperation,
  type VisitOperation,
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

function addRejection(outbox: Outbox, operation: Operation, reason: RejectionReason, draft: LocalVisit | null): Outbox {
  const { id, kind, placeId } = operation;
  return { ...outbox, rejections: [...outbox.rejections, { id, kind, placeId, reason, draft }] };
}

/** Only the user's last choice for a place is worth a rejection. */
function rejectSaveOperation(outbox: Outbox, operation: SetSavedOperation, reason: RejectionReason): Outbox {
  const remaining = removeOperation(outbox, operation.id);
  const isSuperseded = remaining.operations.some((other) => isSaveOf(other, operation.placeId));
  return isSuperseded ? remaining : addRejection(remaining, operation, reason, null);
}

function rejectVisitOperation(outbox: Outbox, operation: VisitOperation, reason: RejectionReason): Outbox {
  const rejected =
    operation.kind === 'setPhoto' ? [operation] : listVisitOperations(outbox.operations, operation.visit.id);
  const operations = outbox.operations.filter((other) => !rejected.some(({ id }) => id === other.id));
  const latest = rejected.at(-1) ?? operation;
  if (latest.kind !== 'deleteVisit') return addRejection({ ...outbox, operations }, operation, reason, latest.visit);
  if (operation.kind === 'deleteVisit') return addRejection({ ...outbox, operations }, operation, reason, null);

  // The user has since deleted the visit. That deletion stays queued, as if the rejected edits had never been made.
  const visit = { ...latest.visit, ...(operation.kind === 'updateVisit' && operation.baseFields) };
  return { ...outbox, operations: [...operations, { ...latest, visit }] };
}

/** Replaces `operation` and those that build on it with one rejection, whose draft is the user's latest version. */
export function rejectOperation(outbox: Outbox, operation: Operation, reason: RejectionReason): Outbox {
  // The user may have replaced the operation while it was in flight.
  if (!outbox.operations.some(({ id }) => id === operation.id)) return outbox;
  return operation.kind === 'setSaved'
    ? rejectSaveOperation(outbox, operation, reason)
    : rejectVisitOperation(outbox, operation, reason);
}
