import type { LocalVisit, ProblemCode, VisitFields } from '@/lib/types';

interface OperationBase {
  /** Sent as the Idempotency-Key. */
  id: string;
  placeId: string;
}

interface VisitOperationBase extends OperationBase {
  /** The visit as this device showed it right after the change; for a deletion, right before it. */
  visit: LocalVisit;
}

export interface CreateVisitOperation extends VisitOperationBase {
  kind: 'createVisit';
}

export interface UpdateVisitOperation extends VisitOperationBase {
  kind: 'updateVisit';
  /** The fields that the user saw when starting the edit. */
  baseFields: VisitFields;
}

export interface DeleteVisitOperation extends VisitOperationBase {
  kind: 'deleteVisit';
  /** Every photo key that the server may hold without another device having changed it. */
  basePhotoKeys: (string | null)[];
}

/** Uploads the local file of `visit.photoKey`, or removes the photo when that is null. */
export interface SetPhotoOperation extends VisitOperationBase {
  kind: 'setPhoto';
  basePhotoKeys: (string | null)[];
}

export interface SetSavedOperation extends OperationBase {
  kind: 'setSaved';
  isSaved: boolean;
  /** 0 when the account had never saved the place. Null, which applies to any version, before the first pull. */
  baseVersion: number | null;
}

export type VisitOperation = CreateVisitOperation | UpdateVisitOperation | DeleteVisitOperation | SetPhotoOperation;

/** A write that the server has not confirmed yet. */
export type Operation = VisitOperation | SetSavedOperation;

export type RejectionReason = ProblemCode | 'visit_deleted';

/** A write that the server refused or overruled. It stays until the user reuses or dismisses it. */
export interface Rejection {
  id: string;
  kind: Operation['kind'];
  placeId: string;
  reason: RejectionReason;
  /** What the user entered. Null for saves and deletions, which have no content to lose. */
  draft: LocalVisit | null;
}

export function pickVisitFields({ visitDate, datePrecision, note, verifiedByLocation }: VisitFields): VisitFields {
  return { visitDate, datePrecision, note, verifiedByLocation };
}

export function haveSameFields(first: VisitFields, second: VisitFields): boolean {
  return JSON.stringify(pickVisitFields(first)) === JSON.stringify(pickVisitFields(second));
}

export function listVisitOperations(operations: readonly Operation[], visitId: string): VisitOperation[] {
  return operations.filter((operation) => operation.kind !== 'setSaved').filter(({ visit }) => visit.id === visitId);
}

/** Counts the visits and the saved places that `operations` change, each once. */
export function countPendingChanges(operations: readonly Operation[]): { visitCount: number; saveCount: number } {
  const visitIds = new Set<string>();
  const placeIds = new Set<string>();
  for (const operation of operations) {
    if (operation.kind === 'setSaved') placeIds.add(operation.placeId);
    else visitIds.add(operation.visit.id);
  }
  return { visitCount: visitIds.size, saveCount: placeIds.size };
}
