import type { LocalVisit, VisitFields } from '@/lib/types';
import { truncateDate } from '@/lib/visit-date';

import { haveSameFields, listVisitOperations, pickVisitFields, type Operation } from './operations';
import type { TravelStore } from './travel-store';

/** The content of the visit form. A new `photoKey` names a file that is already in the account's photo directory. */
export interface VisitInput extends VisitFields {
  photoKey: string | null;
}

/** The writes that a user can make. Each one is queued and shows at once. */
export class TravelActions {
  constructor(
    private readonly store: TravelStore,
    private readonly createId: () => string,
    private readonly onEnqueue: () => void,
  ) {}

  createVisit(placeId: string, input: VisitInput, id = this.createId()): LocalVisit {
    const visit = applyInput({ id, placeId, createdAt: new Date().toISOString() }, input);
    const operations: Operation[] = [{ ...this.describeChange(visit), kind: 'createVisit' }];
    if (visit.photoKey) operations.push({ ...this.describeChange(visit), kind: 'setPhoto', basePhotoKeys: [null] });
    this.enqueueOperations(operations);
    return visit;
  }

  /** `base` is the visit as it was when the form opened, so that a change made elsewhere since then is a conflict. */
  updateVisit(base: LocalVisit, input: VisitInput): void {
    const visit = applyInput(base, input);
    const operations: Operation[] = [];
    if (!haveSameFields(base, visit)) {
      operations.push({ ...this.describeChange(visit), kind: 'updateVisit', baseFields: pickVisitFields(base) });
    }
    if (visit.photoKey === base.photoKey) {
      this.enqueueOperations(operations);
      return;
    }
    const { replaced, basePhotoKeys } = this.findQueuedPhotos(base);
    this.enqueueOperations(
      [...operations, { ...this.describeChange(visit), kind: 'setPhoto', basePhotoKeys }],
      replaced,
    );
  }

  deleteVisit(visit: LocalVisit): void {
    const { replaced, basePhotoKeys } = this.findQueuedPhotos(visit);
    this.enqueueOperations([{ ...this.describeChange(visit), kind: 'deleteVisit', basePhotoKeys }], replaced);
  }

  setSaved(placeId: string, isSaved: boolean): void {
    const { replica, state } = this.store;
    // Before the first pull the server's state is unknown, so the choice applies whatever that state is.
    const baseVersion = replica.hasCursor() ? (replica.saves.rows.get(placeId)?.version ?? 0) : null;
    if (baseVersion !== null && state.getState().savedPlaceIds.has(placeId) === isSaved) return;
    this.enqueueOperations([{ id: this.createId(), kind: 'setSaved', placeId, isSaved, baseVersion }]);
  }

  dismissRejection(rejectionId: string): void {
    this.store.updateOutbox((outbox) => ({
      ...outbox,
      rejections: outbox.rejections.filter((rejection) => rejection.id !== rejectionId),
    }));
  }

  private describeChange(visit: LocalVisit) {
    return { id: this.createId(), placeId: visit.placeId, visit };
  }

  /** A replaced photo is never uploaded, but its upload may already have reached the server. */
  private findQueuedPhotos(visit: LocalVisit) {
    const queued = listVisitOperations(this.store.getOutbox().operations, visit.id);
    const replaced = queued.filter((operation) => operation.kind === 'setPhoto');
    return { replaced, basePhotoKeys: [visit.photoKey, ...replaced.flatMap((operation) => operation.basePhotoKeys)] };
  }

  private enqueueOperations(added: Operation[], replaced: Operation[] = []): void {
    this.store.updateOutbox((outbox) => {
      const kept = outbox.operations.filter((operation) => !replaced.includes(operation));
      return { ...outbox, operations: [...kept.map((operation) => refreshQueuedPhoto(operation, added)), ...added] };
    });
    this.onEnqueue();
  }
}

/** An edit overtakes a queued photo, whose copy of the visit is all that the device has after a sign-out. */
function refreshQueuedPhoto(operation: Operation, added: Operation[]): Operation {
  if (operation.kind !== 'setPhoto') return operation;
  const [edit] = listVisitOperations(added, operation.visit.id);
  return edit ? { ...operation, visit: { ...operation.visit, ...pickVisitFields(edit.visit) } } : operation;
}

/** Normalizes `input` as the server does, or the next queued edit would take the server's copy for a conflict. */
function applyInput(identity: Pick<LocalVisit, 'id' | 'placeId' | 'createdAt'>, input: VisitInput): LocalVisit {
  const { id, placeId, createdAt } = identity;
  const note = input.note?.trim() || null;
  const visitDate = truncateDate(input.visitDate, input.datePrecision);
  return { id, placeId, createdAt, ...pickVisitFields(input), visitDate, note, photoKey: input.photoKey };
}
