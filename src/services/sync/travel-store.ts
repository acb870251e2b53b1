import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { KeyValueStorage } from '@/lib/key-value-storage';
import type { SavedPlace, VisitRecord } from '@/lib/types';

import { buildSavedPlaceIds, buildVisitView, type VisitView } from './local-view';
import { readOutbox, writeOutbox, type Outbox } from './outbox';
import { Replica } from './replica';

export interface TravelState extends Outbox, VisitView {
  savedPlaceIds: ReadonlySet<string>;
  /** False until a pull completes after the sign-in. Until then, an empty view says nothing about the account. */
  hasPulled: boolean;
}

/** One account's visits and saves on this device. Every change reaches storage before it reaches a screen. */
export class TravelStore {
  readonly replica: Replica;
  readonly state: StoreApi<TravelState>;

  constructor(private readonly storage: KeyValueStorage) {
    this.replica = new Replica(storage);
    const outbox = readOutbox(storage);
    this.state = createStore(() => ({
      ...outbox,
      ...buildVisitView(this.replica, outbox.operations),
      savedPlaceIds: buildSavedPlaceIds(this.replica, outbox.operations),
      hasPulled: this.replica.hasCursor(),
    }));
  }

  getOutbox(): Outbox {
    const { operations, rejections } = this.state.getState();
    return { operations, rejections };
  }

  updateOutbox(update: (outbox: Outbox) => Outbox): void {
    const previous = this.getOutbox();
    const outbox = update(previous);
    writeOutbox(this.storage, outbox);
    this.publishState(outbox, !shallow(omitSaves(previous), omitSaves(outbox)));
  }

  mergeServerRows({ visits = [], saves = [] }: { visits?: VisitRecord[]; saves?: SavedPlace[] }): void {
    const haveVisitsChanged = this.replica.visits.mergeRows(visits) > 0;
    const haveSavesChanged = this.replica.saves.mergeRows(saves) > 0;
    if (haveVisitsChanged || haveSavesChanged) this.publishState(this.getOutbox(), haveVisitsChanged);
  }

  completePull(cursor: number): void {
    this.replica.setCursor(cursor);
    this.state.setState({ hasPulled: true });
  }

  /** Removes what the server also has, and keeps queued operations and drafts. */
  clearServerRows(): void {
    this.replica.clearRows();
    this.publishState(this.getOutbox(), true);
  }

  /** The visit view keeps its identity when only saves changed, so tapping a heart recomputes no progress. */
  private publishState(outbox: Outbox, haveVisitsChanged: boolean): void {
    this.state.setState({
      ...outbox,
      ...(haveVisitsChanged && buildVisitView(this.replica, outbox.operations)),
      savedPlaceIds: buildSavedPlaceIds(this.replica, outbox.operations),
      hasPulled: this.replica.hasCursor(),
    });
  }
}

/** Lists the keys of the photos that a visit, a queued operation or a draft refers to. */
export function listUsedPhotoKeys(travel: TravelState): string[] {
  const visits = [
    ...travel.visitById.values(),
    ...omitSaves(travel).map((operation) => operation.visit),
    ...travel.rejections.flatMap((rejection) => rejection.draft ?? []),
  ];
  return visits.flatMap((visit) => visit.photoKey ?? []);
}

function omitSaves({ operations }: Outbox) {
  return operations.filter((operation) => operation.kind !== 'setSaved');
}
