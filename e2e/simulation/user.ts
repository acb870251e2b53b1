import type { LocalVisit } from '../../src/lib/types';
import type { VisitInput } from '../../src/services/sync/travel-actions';
import type { Device } from './device';
import type { SeededRandom } from './random';

const PLACE_IDS = ['angkor-wat', 'bayon', 'koh-ker', 'ta-prohm'];
/** The server refuses this date, as it would that of a device with a wrong clock. */
export const FUTURE_DATE = '2999-01-01';

/** A change that the app accepted. `before` is null for a creation, and `after` for a deletion. */
export interface VisitChange {
  device: Device;
  visitId: string;
  before: LocalVisit | null;
  after: VisitInput | null;
  operationIds: string[];
}

export interface SaveChange {
  device: Device;
  placeId: string;
  isSaved: boolean;
}

/** Makes random changes, and records them for the invariants. Every note and photo key is unique. */
export class SimulatedUser {
  readonly visitChanges: VisitChange[] = [];
  readonly saveChanges: SaveChange[] = [];
  private readonly openForms = new WeakMap<Device['actions'], LocalVisit>();
  private noteCount = 0;

  constructor(private readonly random: SeededRandom) {}

  /** Returns a description for the trace. */
  performAction(device: Device): string {
    const formVisit = this.openForms.get(device.actions);
    if (formVisit) return this.submitForm(device, formVisit);

    const visit = this.random.pickItem([...device.getState().visitById.values()]);
    const action = this.random.pickWeighted({ create: 2, submitForm: 6, openForm: 2, toggleSave: 3 });
    if (action === 'toggleSave') return this.toggleSave(device);
    if (action === 'create' || !visit) return this.createVisit(device);
    if (action === 'submitForm') return this.submitForm(device, visit);
    this.openForms.set(device.actions, visit);
    return `opens the form of ${visit.id}`;
  }

  private createVisit(device: Device): string {
    const photoKey = this.random.drawBoolean(0.5) ? device.addPhoto() : null;
    const input = { ...this.drawDate(), note: this.createNote(), verifiedByLocation: false, photoKey };
    const { id } = device.actions.createVisit(this.random.pickItem(PLACE_IDS), input);
    return this.recordChange(device, id, null, input);
  }

  private submitForm(device: Device, visit: LocalVisit): string {
    this.openForms.delete(device.actions);
    if (this.random.drawBoolean(0.15)) {
      device.actions.deleteVisit(visit);
      return this.recordChange(device, visit.id, visit, null);
    }
    const { visitDate, datePrecision, note, verifiedByLocation, photoKey } = visit;
    const input = { visitDate, datePrecision, note, verifiedByLocation, photoKey };
    if (this.random.drawBoolean(0.5)) input.note = this.createNote();
    if (this.random.drawBoolean(0.2)) Object.assign(input, this.drawDate());
    if (this.random.drawBoolean(0.5))
      input.photoKey = photoKey && this.random.drawBoolean(0.6) ? null : device.addPhoto();
    device.actions.updateVisit(visit, input);
    return this.recordChange(device, visit.id, visit, input);
  }

  private toggleSave(device: Device): string {
    const placeId = this.random.pickItem(PLACE_IDS);
    const isSaved = !device.getState().savedPlaceIds.has(placeId);
    device.actions.setSaved(placeId, isSaved);
    this.saveChanges.push({ device, placeId, isSaved });
    return `sets isSaved of ${placeId} to ${isSaved}`;
  }

  private recordChange(device: Device, visitId: string, before: LocalVisit | null, after: VisitInput | null): string {
    const recordedIds = this.visitChanges.flatMap((change) => change.operationIds);
    const operationIds = device
      .getState()
      .operations.filter(({ id, kind }) => kind !== 'setSaved' && !recordedIds.includes(id))
      .map(({ id }) => id);
    this.visitChanges.push({ device, visitId, before, after, operationIds });
    return `${before ? 'changes' : 'creates'} ${visitId}: ${JSON.stringify(after)}`;
  }

  private createNote(): string {
    this.noteCount += 1;
    return `Нотатка ${this.noteCount} 🏛`;
  }

  private drawDate() {
    return {
      visitDate: this.random.drawBoolean(0.08) ? FUTURE_DATE : `2024-03-1${this.random.drawInteger(10)}`,
      datePrecision: this.random.pickItem(['day', 'month', 'year'] as const),
    };
  }
}
